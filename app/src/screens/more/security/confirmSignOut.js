import { useWrites } from '../../../api/writes';
import { i18n } from '../../../i18n';
import { confirm } from '../../../services/confirm';

/** Asks before a sign-out, and warns of unsent work, which it would wipe. */
export function confirmSignOut(which) {
  const count = useWrites.getState().writes.length;
  const warning = count > 0 && i18n.t('security.unsentWarning', { count });
  return confirm({
    title: i18n.t(`security.${which}Ask`),
    message: [warning, i18n.t(`security.${which}Hint`)].filter(Boolean).join('\n\n'),
    action: i18n.t(`security.${which}`),
    destructive: true,
  });
}
