import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import { isPressing } from '../../../services/healthRecord';
import { SEVERITY_TONES, VITAL_ICONS } from '../shared/vitals';
import AlertPills from './AlertPills';
import UrgentActions from './UrgentActions';
import { useAlertWords } from './useAlertWords';

const AlertCard = ({ alert }) => {
  const { t, ago, local } = useText();
  const { member, memberOf } = useFamily();
  const { title, seen, action } = useAlertWords(alert);
  const tone = alert.acknowledged ? 'neutral' : SEVERITY_TONES[alert.severity];
  const whose = alert.memberId !== member.id && local(memberOf(alert.memberId), 'fullName');
  return (
    <Card strip={alert.acknowledged ? undefined : tone}>
      <Row
        bare
        icon={VITAL_ICONS[alert.vital]}
        tone={tone}
        title={title}
        subtitle={whose ? `${whose} · ${seen}` : seen}
        onPress={() => openLink(`rafiq://alerts/${alert.id}`)}
      >
        <Stack row wrap gap="sm">
          <AlertPills alert={alert} />
          <Text variant="caption" color="muted">
            {ago(alert.lastAt)}
          </Text>
        </Stack>
      </Row>
      {isPressing(alert) && (
        <>
          {alert.endedAt && (
            <Text variant="strong">{t('alerts.backInRange', { when: ago(alert.endedAt) })}</Text>
          )}
          <Text>{action}</Text>
          <UrgentActions alert={alert} />
        </>
      )}
    </Card>
  );
};

export default AlertCard;
