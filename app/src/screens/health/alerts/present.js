import { openLink } from '../../../navigation/links';
import { vibrate } from '../../../services/haptics';

const presented = new Set();

export const wasPresented = alert => presented.has(alert.id);
export const markPresented = alert => presented.add(alert.id);
export const forgetPresented = () => presented.clear();

/** Puts an alert in front of the member, once `after` has stored the reading that raises it. */
export async function presentAlert(alert, { after, ...how } = {}) {
  markPresented(alert);
  await after?.();
  if (alert.severity === 'urgent') vibrate('urgent');
  openLink(`rafiq://alerts/${alert.id}`, how);
}
