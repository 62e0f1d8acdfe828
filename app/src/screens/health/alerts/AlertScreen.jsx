import { useEffect, useState } from 'react';
import { useApi } from '../../../api/queries';
import { useUnsent } from '../../../api/writes';
import Button from '../../../components/common/Button';
import Empty from '../../../components/common/Empty';
import Loaded from '../../../components/common/Loaded';
import Screen from '../../../components/common/Screen';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { useFamilyAlerts } from '../shared/useFamilyAlerts';
import AcknowledgeSheet from './AcknowledgeSheet';
import AlertDetail from './AlertDetail';
import { markPresented } from './present';

/** An alert of any family member. It does not switch person, so a form beneath it keeps its own. */
const AlertScreen = ({ route: { params } }) => {
  const { t, local } = useText();
  const { memberOf } = useFamily();
  const alerts = useFamilyAlerts();
  const own = alerts.find(({ id }) => id === params.id);
  const query = useApi(`/alerts/${params.id}`, {}, { enabled: !own?.unsent, optional: true });
  const [asking, setAsking] = useState(false);
  // The server answers with the older episode that took this alert in, if there is one.
  const served = query.data;
  const alert = own ?? alerts.find(({ id }) => id === served?.id) ?? served;
  const member = alert && memberOf(alert.memberId);
  const answered = useUnsent('acknowledge').some(write => write.path.includes(alert?.id));

  useEffect(() => {
    if (alert) markPresented(alert);
  }, [alert]);

  return (
    <Screen
      title={t('alerts.one')}
      subtitle={member && local(member, 'fullName')}
      query={query}
      footer={
        member &&
        !member.readOnly &&
        !alert.acknowledged &&
        !answered && (
          <Button
            kind="tinted"
            icon="check"
            title={t('alerts.acknowledge')}
            onPress={() => setAsking(true)}
          />
        )
      }
    >
      {member ? (
        <AlertDetail alert={alert} chart={served?.chart} member={member} />
      ) : (
        <Loaded query={query}>
          {() => (
            <Empty
              icon="bell-off-outline"
              title={t('alerts.withdrawn')}
              hint={t('alerts.withdrawnHint')}
            />
          )}
        </Loaded>
      )}
      {asking && alert && <AcknowledgeSheet alert={alert} onClose={() => setAsking(false)} />}
    </Screen>
  );
};

export default AlertScreen;
