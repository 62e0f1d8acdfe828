import { isLive, QUEUE_MINUTES } from '@rafiq/rules/booking/urgent';
import { HOUR } from '@rafiq/rules/common/calendar';
import { sendNow } from '../../../api/client';
import { now } from '../../../api/clock';
import { refresh, useApi } from '../../../api/queries';
import { useSocketEvent } from '../../../api/socket';
import Button from '../../../components/common/Button';
import Icon from '../../../components/common/Icon';
import Screen from '../../../components/common/Screen';
import Text from '../../../components/common/Text';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { confirm } from '../../../services/confirm';
import CallFailed from './components/CallFailed';
import EmergencyButton from './components/EmergencyButton';
import Stage from './components/Stage';
import UrgentForm from './components/UrgentForm';

const callbackOf = ({ id, memberId }) => ({ topic: 'urgent_call', recordId: id, memberId });

async function change(path, body) {
  await sendNow(path, body);
  await refresh(['/urgent-sessions']);
}
const queue = body => change('/urgent-sessions', body);

const UrgentScreen = ({ navigation, route: { params } }) => {
  const { t } = useText();
  const { member } = useFamily();
  const { data } = useApi(
    '/urgent-sessions',
    { memberId: member.id, limit: 1 },
    { keep: false, staleTime: 0 },
  );
  const session = data?.items[0];
  const alertId = params?.alertId;
  const justFailed =
    session?.status === 'failed' &&
    now() - new Date(session.createdAt) < HOUR &&
    (!alertId || alertId === session.alertId);

  const join = connected =>
    navigation.navigate('Call', {
      path: `/urgent-sessions/${connected.id}`,
      callback: callbackOf(connected),
      urgent: true,
    });
  useSocketEvent(
    'queue.update',
    update => update.status === 'connected' && navigation.isFocused() && join(update),
  );

  const end = () => change(`/urgent-sessions/${session.id}/end`);
  async function leave() {
    const question = {
      title: t('urgent.leaveAsk'),
      message: t('urgent.leaveHint'),
      action: t('urgent.leave'),
      cancel: t('urgent.stay'),
    };
    if (await confirm({ ...question, destructive: true })) await end();
  }

  return (
    <Screen title={t('urgent.title')} switcher footer={<EmergencyButton />}>
      {session?.status === 'queued' && (
        <Stage
          badge={
            <Text variant="figure" color="white">
              {session.queuePos}
            </Text>
          }
          title={
            session.queuePos === 1
              ? t('urgent.next')
              : t('urgent.place', { place: session.queuePos })
          }
          message={t('urgent.waiting', { minutes: QUEUE_MINUTES })}
        >
          <Button kind="ghost" title={t('urgent.leave')} onPress={leave} />
        </Stage>
      )}
      {session?.status === 'connected' && (
        <Stage badge={<Icon name="doctor" size={48} color="white" />} title={t('urgent.ready')}>
          <Button icon="video-outline" title={t('urgent.join')} onPress={() => join(session)} />
          <Button kind="ghost" title={t('urgent.end')} onPress={end} />
        </Stage>
      )}
      {justFailed && (
        <CallFailed
          title={t('urgent.failed')}
          message={t('urgent.failedHint')}
          onRetry={() =>
            queue({
              memberId: session.memberId,
              reason: session.reason,
              alertId: session.alertId ?? undefined,
            })
          }
          about={callbackOf(session)}
        />
      )}
      {!justFailed && !(session && isLive(session)) && (
        <UrgentForm member={member} alertId={alertId} onSubmit={queue} />
      )}
    </Screen>
  );
};

export default UrgentScreen;
