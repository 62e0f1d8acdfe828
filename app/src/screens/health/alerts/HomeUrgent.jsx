import { isPressing } from '../../../services/healthRecord';
import { useFamilyAlerts } from '../shared/useFamilyAlerts';
import AlertCard from './AlertCard';

const HomeUrgent = () =>
  useFamilyAlerts()
    .filter(isPressing)
    .map(alert => <AlertCard key={alert.id} alert={alert} />);

export default HomeUrgent;
