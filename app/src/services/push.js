import { AppState } from 'react-native';
import { isInView } from '../navigation/links';
import { onNotificationPress, showNotification } from './localNotifications';
import { askPermission } from './permissions';
import { toast } from './toast';

const handlers = { message: new Set(), open: new Set() };

const subscribe = name => handler => {
  handlers[name].add(handler);
  return () => handlers[name].delete(handler);
};
const fire = (name, value) => handlers[name].forEach(handler => handler(value));

/**
 * Push without a vendor. A message is `{ id, title, body, link, topic }`. This local gateway is fed
 * through `deliver`; a vendor's would offer the same `register`, `onMessage` and `onOpen`.
 */
export const PushGateway = {
  register: () => askPermission('notifications'),
  onMessage: subscribe('message'),
  onOpen: subscribe('open'),
  deliver: message => fire('message', message),
};

/** Shows each message: as a toast in an open app, else as the system's notification. */
export function presentPushMessages() {
  onNotificationPress(link => fire('open', { link }));
  PushGateway.onMessage(({ id, title, body, link, topic }) => {
    if (AppState.currentState === 'active') {
      if (topic === 'alerts' && link && isInView(link)) return;
      toast.info(title, body, { onPress: link && (() => fire('open', { link })) });
    } else {
      showNotification({ id, title, body, link, channel: topic === 'alerts' ? topic : 'updates' });
    }
  });
}
