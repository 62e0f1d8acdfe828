import { callbackStage } from '@rafiq/rules/callbacks/state';
import { leftToRight } from '@rafiq/rules/common/input';
import { formatPhone } from '@rafiq/rules/common/phone';
import { freshest } from '../../../api/freshest';
import { useApi, useApiList } from '../../../api/queries';
import Card from '../../../components/common/Card';
import Notice from '../../../components/common/Notice';
import Pairs from '../../../components/common/Pairs';
import Screen from '../../../components/common/Screen';
import Text from '../../../components/common/Text';
import Headline from '../../../components/records/Headline';
import History from '../../../components/records/History';
import { useText } from '../../../hooks/useText';
import CallbackActions from './CallbackActions';
import EmergencyNotice from './EmergencyNotice';
import { LANGUAGE_NAMES, LOOKS } from './looks';
import RecordRow from './RecordRow';
import { useWindowText } from './useWindowText';

const Standing = ({ callback }) => {
  const { t } = useText();
  const { now, window } = useWindowText();
  const { windowStart, windowEnd, attemptsLeft, movedFrom } = callback;
  const stage = callbackStage(callback, now);
  const isPromised = stage === 'booked' || stage === 'retry';
  const next = stage === 'retry' && attemptsLeft === 1 ? 'lastTry' : stage;
  return (
    <Card strip={LOOKS[stage].tone} aria-live="polite">
      <Headline {...LOOKS[stage]}>
        <Text variant={isPromised ? 'label' : 'section'}>{t(`callbacks.headline.${stage}`)}</Text>
        {isPromised && <Text variant="section">{window(windowStart, windowEnd)}</Text>}
      </Headline>
      <Text color="label">{t(`callbacks.next.${next}`)}</Text>
      {isPromised && Boolean(movedFrom) && (
        <Notice tone="warning" message={t('callbacks.movedFrom')} />
      )}
    </Card>
  );
};

const Steps = ({ timeline }) => {
  const { t, date } = useText();
  const { hours } = useWindowText();
  const detailOf = ({ event, windowStart, windowEnd, note, phone }) =>
    windowEnd
      ? t(event === 'noAnswer' ? 'callbacks.nextTry' : 'callbacks.bookedFor', {
          day: date(windowEnd, 'dayMonth'),
          hours: hours(windowStart, windowEnd),
        })
      : [phone && leftToRight(formatPhone(phone)), note].filter(Boolean).join('\n');
  const describe = step => ({ title: t(`callbacks.step.${step.event}`), detail: detailOf(step) });
  return <History timeline={timeline} looks={LOOKS} describe={describe} />;
};

const CallbackScreen = ({
  route: {
    params: { id },
  },
}) => {
  const { t } = useText();
  const query = freshest(useApi(`/callbacks/${id}`), id, [useApiList('/callbacks')]);
  return (
    <Screen
      title={t('callbacks.one')}
      subtitle={query.data && leftToRight(query.data.reference)}
      query={query}
    >
      {callback => (
        <>
          <Standing callback={callback} />
          <CallbackActions callback={callback} />
          {callback.team === 'care' && callback.status === 'open' && <EmergencyNotice />}
          <RecordRow opens {...callback} />
          <Card>
            <Pairs
              items={[
                {
                  label: t('callbacks.phone'),
                  value: leftToRight(formatPhone(callback.phone)),
                  wide: true,
                },
                { label: t('callbacks.language'), value: t(LANGUAGE_NAMES[callback.language]) },
                { label: t('callbacks.note'), value: callback.note, wide: true },
              ]}
            />
            {callback.identityCheck && callback.status === 'open' && (
              <Notice icon="shield-account-outline" message={t('callbacks.identityCheck')} />
            )}
          </Card>
          <Steps timeline={callback.timeline} />
        </>
      )}
    </Screen>
  );
};

export default CallbackScreen;
