import { isCalendarDate } from '@rafiq/rules/common/calendar';
import { isAnswered } from '@rafiq/rules/forms/schemas';
import { useState } from 'react';
import { useApi } from '../../../api/queries';
import Card from '../../../components/common/Card';
import Notice from '../../../components/common/Notice';
import Pairs from '../../../components/common/Pairs';
import ReadOnlyNotice from '../../../components/common/ReadOnlyNotice';
import Screen from '../../../components/common/Screen';
import Text from '../../../components/common/Text';
import UnsentCard from '../../../components/common/UnsentCard';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import FormFiller from './FormFiller';
import { useFormProgress } from './formWrites';
import { optionsOf } from './Question';

const Answers = ({ fields, answers }) => {
  const text = useText();
  function inWords(question) {
    const answer = answers[question.key];
    if (!isAnswered(answer)) return text.t('forms.noAnswer');
    if (question.type === 'date' && isCalendarDate(answer)) return text.date(answer);
    return optionsOf(question, text)?.find(({ value }) => value === answer)?.label ?? answer;
  }
  return (
    <Card>
      {fields.map(question => (
        <Pairs
          key={question.key}
          items={[{ label: text.local(question, 'label'), value: inWords(question), wide: true }]}
        />
      ))}
    </Card>
  );
};

const Content = ({ query }) => {
  const form = query.data;
  const member = useFamily().memberOf(form.memberId);
  const { t, date, local } = useText();
  const { answers, final, unsent } = useFormProgress(form);
  // The filler stays while its submission is awaited, so that a refusal finds what was typed.
  const [sending, setSending] = useState(false);
  const filling = !member?.readOnly && (sending || !final);
  const header = {
    title: local(form, 'title'),
    subtitle: member && local(member, 'fullName'),
    query,
  };
  const intro = (
    <>
      {form.submittedAt ? (
        <Notice tone="success" message={t('forms.sentOn', { date: date(form.submittedAt) })} />
      ) : (
        <ReadOnlyNotice member={member} />
      )}
      {unsent && !sending && (final || unsent.refusal) && <UnsentCard write={unsent} />}
      {Boolean(local(form, 'description')) && <Text>{local(form, 'description')}</Text>}
    </>
  );
  return filling ? (
    <FormFiller
      assigned={form}
      answers={answers}
      unsent={unsent}
      header={header}
      onSending={setSending}
    >
      {intro}
    </FormFiller>
  ) : (
    <Screen {...header}>
      {intro}
      <Answers fields={form.fields} answers={answers} />
    </Screen>
  );
};

const FormScreen = ({ route: { params } }) => {
  const { t } = useText();
  const query = useApi(`/forms/${params.id}`);
  if (query.data && query.error?.status !== 404) return <Content key={params.id} query={query} />;
  return (
    <Screen title={t('forms.one')} query={query}>
      {() => null}
    </Screen>
  );
};

export default FormScreen;
