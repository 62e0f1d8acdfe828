import Section from '../../../components/common/Section';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import { isPressing } from '../../../services/healthRecord';
import { useRecord } from '../shared/useRecord';
import AlertCard from './AlertCard';
import { isRecent, openAlerts } from './openAlerts';

const HomeAlert = ({ member }) => {
  const { t } = useText();
  const { alerts } = useRecord(member);
  const alert = openAlerts(alerts)[0] ?? alerts.find(isRecent);
  // A pressing one is already at the top of Home.
  if (!alert || isPressing(alert)) return null;
  const action = { title: t('common.seeAll'), onPress: () => openLink('rafiq://alerts') };
  return (
    <Section title={t('alerts.latest')} action={action}>
      <AlertCard alert={alert} />
    </Section>
  );
};

export default HomeAlert;
