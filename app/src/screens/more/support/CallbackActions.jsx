import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../../components/common/Button';
import Stack from '../../../components/common/Stack';
import UnsentCard from '../../../components/common/UnsentCard';
import { useText } from '../../../hooks/useText';
import { confirm } from '../../../services/confirm';
import { toast } from '../../../services/toast';
import MoveSheet from './MoveSheet';
import { cancelCallback, requestCallback, useUnsentChanges } from './writes';

const CallbackActions = ({ callback }) => {
  const { t } = useText();
  const navigation = useNavigation();
  const [moving, setMoving] = useState(false);
  const unsent = useUnsentChanges(callback.id);
  const { id, status, outcome, team, topic, phone, language } = callback;

  async function cancel() {
    const question = {
      title: t('callbacks.cancelAsk'),
      action: t('callbacks.cancel'),
      cancel: t('callbacks.keep'),
      destructive: true,
    };
    if (await confirm(question))
      toast.outcome(await cancelCallback(id), t('callbacks.step.cancelled'));
  }

  async function rebook() {
    const { recordId, memberId, note } = callback;
    const known = Object.entries({ recordId, memberId, note }).filter(([, value]) => value);
    const booking = await requestCallback({ topic, phone, language, ...Object.fromEntries(known) });
    if (!booking.sent) toast.outcome(booking);
    if (booking.sent) navigation.setParams({ id: booking.answer.id });
    else navigation.popTo('Support');
  }

  const isCancelling = unsent.some(({ path, refusal }) => path.endsWith('/cancel') && !refusal);
  return (
    <>
      {unsent.map(write => (
        <UnsentCard
          key={write.id}
          write={write}
          title={t(`callbacks.${write.path.split('/').pop()}`)}
        />
      ))}
      {status === 'open' && !isCancelling && (
        <Stack row wrap gap="sm">
          {team === 'support' && (
            <Button
              small
              grow
              kind="tinted"
              icon="calendar-edit-outline"
              title={t('callbacks.move')}
              onPress={() => setMoving(true)}
            />
          )}
          <Button small grow kind="dangerTinted" title={t('callbacks.cancel')} onPress={cancel} />
        </Stack>
      )}
      {['unreachable', 'cancelled'].includes(outcome) && (
        <Button icon="phone-plus-outline" title={t('callbacks.rebook')} onPress={rebook} />
      )}
      {moving && <MoveSheet callback={callback} onClose={() => setMoving(false)} />}
    </>
  );
};

export default CallbackActions;
