import { callbackStage } from '@rafiq/rules/callbacks/state';
import { teamOf } from '@rafiq/rules/callbacks/topics';
import { instantAt } from '@rafiq/rules/common/calendar';
import { leftToRight } from '@rafiq/rules/common/input';
import { useApiList } from '../../../api/queries';
import { useUnsent } from '../../../api/writes';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ListScreen from '../../../components/common/ListScreen';
import Pill from '../../../components/common/Pill';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import UnsentCard from '../../../components/common/UnsentCard';
import { askForCall } from '../../../components/records/askForCall';
import Headline from '../../../components/records/Headline';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import EmergencyNotice from './EmergencyNotice';
import { LOOKS, TOPIC_ICONS } from './looks';
import { useWindowText } from './useWindowText';
import WhatsAppRow from './WhatsAppRow';

const CallbackRow = ({ callback }) => {
  const { t, date } = useText();
  const { now, window } = useWindowText();
  const { id, topic, reference, windowStart, windowEnd, createdAt } = callback;
  const stage = callbackStage(callback, now);
  const when =
    callback.status === 'open' ? window(windowStart, windowEnd) : date(createdAt, 'shortDate');
  return (
    <Row
      icon={TOPIC_ICONS[topic]}
      tone={LOOKS[stage].tone}
      title={t(`callbacks.topic.${topic}`)}
      subtitle={when}
      onPress={() => openLink(`rafiq://callbacks/${id}`)}
    >
      <Stack row wrap gap="sm">
        <Pill tone={LOOKS[stage].tone} label={t(`callbacks.stage.${stage}`)} />
        <Text variant="small">{leftToRight(reference)}</Text>
      </Stack>
    </Row>
  );
};

const CallUs = () => {
  const { t, date } = useText();
  const { insurer, today } = useFamily();
  const hours = insurer.callbackHours.split('-');
  const [from, to] = hours.map(time => date(instantAt(today, time, insurer.timeZone), 'time'));
  return (
    <Card>
      <Headline icon="phone-in-talk-outline">
        <Text variant="row" heading>
          {t('support.weCall')}
        </Text>
        <Text variant="small">{t('support.opening', { from, to })}</Text>
        {from !== hours[0] && <Text variant="small">{t('support.yourZone')}</Text>}
      </Headline>
      <Button {...askForCall(t)} />
    </Card>
  );
};

const SupportScreen = () => {
  const { t } = useText();
  const { members } = useFamily();
  const query = useApiList('/callbacks');
  const unsent = useUnsent('callback');
  const open = query.items?.find(({ status, team }) => status === 'open' && team === 'support');
  return (
    <ListScreen
      title={t('support.title')}
      query={query}
      renderItem={callback => <CallbackRow callback={callback} />}
      empty={
        !unsent.length && {
          icon: 'phone-log-outline',
          title: t('callbacks.none'),
          hint: t('callbacks.noneHint'),
        }
      }
      header={
        <>
          {unsent.map(write => (
            <UnsentCard
              key={write.id}
              write={write}
              title={t(`callbacks.topic.${write.body.topic}`)}
            >
              {teamOf(write.body.topic) === 'care' ? (
                <EmergencyNotice />
              ) : (
                !write.refusal && <Text>{t('callbacks.unsentHint')}</Text>
              )}
            </UnsentCard>
          ))}
          <CallUs />
          <WhatsAppRow reference={open?.reference ?? members[0].memberNo} />
          <Text variant="overline" heading>
            {t('callbacks.yours')}
          </Text>
        </>
      }
    />
  );
};

export default SupportScreen;
