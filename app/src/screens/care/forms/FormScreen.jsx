import { isCalendarDate } from '@rafiq/rules/common/calendar';
import { isAnswered } from '@rafiq/rules/forms/schemas';
import { useRef, useState } from 'react';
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

const Content = ({ form, member, scrollRef }) => {
  const { t, date, local } = useText();
  const { answers, final, unsent } = useFormProgress(form);
  // The filler stays while its submission is awaited, so that a refusal finds what was typed.
  const [sending, setSending] = useState(false);
  const filling = !member?.readOnly && (sending || !final);
  return (
    <>
      {form.submittedAt ? (
        <Notice tone="success" message={t('forms.sentOn', { date: date(form.submittedAt) })} />
      ) : (
        <ReadOnlyNotice member={member} />
      )}
      {unsent && !sending && (final || unsent.refusal) && <UnsentCard write={unsent} />}
      {Boolean(local(form, 'description')) && <Text>{local(form, 'description')}</Text>}
      {filling ? (
        <FormFiller
          assigned={form}
          answers={answers}
          unsent={unsent}
          scrollRef={scrollRef}
          onSending={setSending}
        />
      ) : (
        <Answers fields={form.fields} answers={answers} />
      )}
    </>
  );
};

const FormScreen = ({ route: { params } }) => {
  const { t, local } = useText();
  const query = useApi(`/forms/${params.id}`);
  const member = useFamily().memberOf(query.data?.memberId);
  const scrollRef = useRef();
  return (
    <Screen
      title={query.data ? local(query.data, 'title') : t('forms.one')}
      subtitle={member && local(member, 'fullName')}
      query={query}
      scrollRef={scrollRef}
    >
      {form => <Content key={form.id} form={form} member={member} scrollRef={scrollRef} />}
    </Screen>
  );
};

export default FormScreen;
