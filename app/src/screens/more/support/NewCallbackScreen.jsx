import { callbackFormSchema, NOTE_LENGTH } from '@rafiq/rules/callbacks/schemas';
import { SUPPORT_TOPICS, teamOf, TOPICS } from '@rafiq/rules/callbacks/topics';
import { formatPhone } from '@rafiq/rules/common/phone';
import { LANGUAGES } from '@rafiq/rules/common/translations';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { refresh, useApiList } from '../../../api/queries';
import { useUnsent } from '../../../api/writes';
import Card from '../../../components/common/Card';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import Segmented from '../../../components/common/Segmented';
import Text from '../../../components/common/Text';
import ControlField from '../../../components/form/ControlField';
import SubmitButton from '../../../components/form/SubmitButton';
import TextField from '../../../components/form/TextField';
import Tiles from '../../../components/form/Tiles';
import { useAppForm } from '../../../components/form/useAppForm';
import { useLeaveGuard } from '../../../components/form/useLeaveGuard';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import { toast } from '../../../services/toast';
import EmergencyNotice from './EmergencyNotice';
import { LANGUAGE_NAMES, TOPIC_ICONS } from './looks';
import RecordRow from './RecordRow';
import WindowPicker from './WindowPicker';
import { requestCallback } from './writes';

const schema = callbackFormSchema.unknown();

const AlreadyOpen = ({ control, recordId = null }) => {
  const { t } = useText();
  const topic = useWatch({ control, name: 'topic' });
  const open = useApiList('/callbacks').items?.find(
    one =>
      one.status === 'open' &&
      one.team === 'support' &&
      one.topic === topic &&
      one.recordId === recordId,
  );
  if (!open) return null;
  const onPress = () => openLink(`rafiq://callbacks/${open.id}`, { replace: true });
  return (
    <Notice
      message={t('callbacks.alreadyOpen')}
      action={{ title: t('callbacks.seeRequest'), onPress }}
    />
  );
};

/** A link may name the `topic` and `recordId`; `replaces` is a refused request to be mended. */
const NewCallbackScreen = ({ navigation, route: { params: { replaces, ...link } = {} } }) => {
  const { t, language } = useText();
  const { me, member, insurer } = useFamily();
  const mending = useUnsent('callback').find(({ id }) => id === replaces)?.body;
  const [start] = useState({ memberId: member.id, ...link, ...mending });
  const topic = TOPICS.includes(start.topic) ? start.topic : undefined;
  const recordId = topic && start.recordId;
  const isCare = teamOf(topic) === 'care';
  const form = useAppForm({
    schema,
    context: insurer,
    defaultValues: {
      topic,
      phone: formatPhone(mending?.phone ?? me.phone),
      language: mending?.language ?? language,
      note: mending?.note ?? '',
      preferredAt: null,
    },
  });
  useLeaveGuard(form);

  async function send(_, wish) {
    const outcome = await requestCallback(
      { ...wish, recordId, memberId: start.memberId },
      replaces,
    ).catch(error => {
      refresh(['/callbacks/slots']);
      throw error;
    });
    if (outcome.answer?.alreadyOpen) toast.info(t('callbacks.alreadyOpen'));
    else if (!outcome.sent) toast.outcome(outcome);
    if (outcome.sent) openLink(`rafiq://callbacks/${outcome.answer.id}`, { replace: true });
    else navigation.popTo('Support');
  }

  return (
    <Screen
      title={t('callbacks.request')}
      footer={<SubmitButton form={form} title={t('callbacks.send')} onSubmit={send} />}
    >
      {isCare && <EmergencyNotice />}
      {recordId || isCare ? (
        <RecordRow topic={topic} recordId={recordId} />
      ) : (
        <ControlField
          as={Tiles}
          form={form}
          name="topic"
          label={t('callbacks.about')}
          options={SUPPORT_TOPICS.map(value => ({
            value,
            icon: TOPIC_ICONS[value],
            label: t(`callbacks.topic.${value}`),
          }))}
        />
      )}
      <AlreadyOpen control={form.control} recordId={recordId} />
      {isCare ? (
        <Text color="label">{t('callbacks.careCalls')}</Text>
      ) : (
        <ControlField
          as={WindowPicker}
          form={form}
          name="preferredAt"
          label={t('callbacks.when')}
        />
      )}
      <Card>
        <TextField
          form={form}
          name="phone"
          label={t('callbacks.phone')}
          hint={t('callbacks.phoneHint')}
          icon="phone-outline"
          inputMode="tel"
          autoComplete="tel"
          ltr
        />
        <ControlField
          as={Segmented}
          form={form}
          name="language"
          label={t('callbacks.language')}
          options={LANGUAGES.map(value => ({ value, label: t(LANGUAGE_NAMES[value]) }))}
        />
        <TextField
          form={form}
          name="note"
          label={t('callbacks.noteOptional')}
          multiline
          maxLength={NOTE_LENGTH}
        />
      </Card>
    </Screen>
  );
};

export default NewCallbackScreen;
