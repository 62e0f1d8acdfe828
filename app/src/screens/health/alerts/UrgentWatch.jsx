import { useEffect } from 'react';
import { isPressing } from '../../../services/healthRecord';
import { useFamilyAlerts } from '../shared/useFamilyAlerts';
import { presentAlert, wasPresented } from './present';

/** Opens each urgent alert of the family over whatever is in view, once each time the app runs. */
const UrgentWatch = () => {
  const alerts = useFamilyAlerts();
  useEffect(() => {
    const unseen = alerts.filter(alert => isPressing(alert) && !wasPresented(alert));
    unseen.reverse().forEach(alert => presentAlert(alert, { interrupts: true }));
  }, [alerts]);
  return null;
};

export default UrgentWatch;
