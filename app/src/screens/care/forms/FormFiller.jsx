import { submissionSchema } from '@rafiq/rules/forms/schemas';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import Button from '../../../components/common/Button';
import Screen from '../../../components/common/Screen';
import SubmitButton from '../../../components/form/SubmitButton';
import { useAppForm } from '../../../components/form/useAppForm';
import { useLeaveGuard } from '../../../components/form/useLeaveGuard';
import { useText } from '../../../hooks/useText';
import { toast } from '../../../services/toast';
import { space } from '../../../styles/tokens';
import { sendAnswers } from './formWrites';
import Question from './Question';

/** Gives each question's `onLayout`, and scrolls to the first wrong one after a failed submit. */
function useScrollToError({ control }, fields, scrollRef) {
  const tops = useRef({});
  const { errors, submitCount } = useFormState({ control });
  const scroll = useEffectEvent(() => {
    const wrong = fields.find(({ key }) => errors.answers?.[key]);
    if (wrong) scrollRef.current.scrollTo({ y: tops.current[wrong.key] - space.lg });
  });
  useEffect(() => scroll(), [submitCount]);
  return key => event => (tops.current[key] = event.nativeEvent.layout.y);
}

/** The copy on the phone shows first; a newer draft from another phone replaces it while untouched. */
function useNewerDraft({ control, reset }, answers) {
  const { isDirty } = useFormState({ control });
  const adopt = useEffectEvent(() => isDirty || reset({ answers }));
  const version = JSON.stringify(answers);
  useEffect(() => {
    adopt();
  }, [version]);
}

const FormFiller = ({ assigned, answers, unsent, header, onSending, children }) => {
  const scrollRef = useRef();
  const { t } = useText();
  const { fields } = assigned;
  const start = Object.fromEntries(fields.map(({ key }) => [key, answers[key] ?? '']));
  const form = useAppForm({
    schema: useMemo(() => submissionSchema(fields), [fields]),
    defaultValues: { answers: start },
  });
  useLeaveGuard(form);
  useNewerDraft(form, start);
  const placeOf = useScrollToError(form, fields, scrollRef);

  async function saveDraft() {
    const values = { answers: { ...form.getValues('answers') } };
    const outcome = await sendAnswers(assigned, 'draft', values.answers, unsent);
    // What was typed while it was saving stays, and still counts as unsaved.
    form.reset(values, { keepValues: true });
    toast.outcome(outcome, t('forms.draftSaved'));
  }

  async function send(_, parsed) {
    onSending(true);
    const outcome = await sendAnswers(assigned, 'submit', parsed.answers, unsent).finally(() =>
      onSending(false),
    );
    toast.outcome(outcome, t('forms.submitted'));
  }

  const draft = <Button grow kind="tinted" title={t('forms.saveDraft')} onPress={saveDraft} />;
  const footer = (
    <SubmitButton form={form} title={t('forms.submit')} onSubmit={send} beside={draft} />
  );

  return (
    <Screen {...header} scrollRef={scrollRef} footer={footer}>
      {children}
      {fields.map(question => (
        <Question
          key={question.key}
          form={form}
          question={question}
          onLayout={placeOf(question.key)}
        />
      ))}
    </Screen>
  );
};

export default FormFiller;
