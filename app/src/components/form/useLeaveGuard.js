import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useText } from '../../hooks/useText';
import { confirm } from '../../services/confirm';

/** Asks before typed text is left behind. Leaving from inside `form.submit` is not questioned. */
export function useLeaveGuard({ control }) {
  const { t } = useText();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control });
  usePreventRemove(isDirty, async ({ data }) => {
    const leaving =
      isSubmitting ||
      (await confirm({
        title: t('form.leave'),
        message: t('form.leaveHint'),
        action: t('form.leaveAction'),
        cancel: t('form.stay'),
        destructive: true,
      }));
    if (leaving) navigation.dispatch(data.action);
  });
}
