import { useApiList } from '../../../api/queries';
import ListScreen from '../../../components/common/ListScreen';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { useRecord } from '../shared/useRecord';
import AlertCard from './AlertCard';

const AlertsScreen = () => {
  const { t } = useText();
  const { member } = useFamily();
  const { twin, alerts } = useRecord(member);
  const query = useApiList('/alerts', { memberId: member.id });
  // The record has the newest, with what was done to them on this phone. The list adds the rest.
  const newest = new Set([...alerts, ...(twin?.alerts ?? [])].map(({ id }) => id));
  const items = [...alerts, ...(query.items?.filter(({ id }) => !newest.has(id)) ?? [])];
  return (
    <ListScreen
      title={t('alerts.title')}
      switcher
      query={query}
      items={items}
      renderItem={alert => <AlertCard alert={alert} />}
      empty={{ icon: 'bell-outline', title: t('alerts.none'), hint: t('alerts.noneHint') }}
    />
  );
};

export default AlertsScreen;
