import { check } from '@rafiq/rules/common/schema';
import { useState } from 'react';
import { get, set, useForm } from 'react-hook-form';
import { messageOf } from '../../hooks/useAction';
import { i18n } from '../../i18n';
import { vibrate } from '../../services/haptics';

/** The message of a rule's `Problem`, in the app's language. */
const problemMessage = ({ code, params }) => i18n.t(`errors.${code}`, params);

function resolve(values, { schema, context, toInput, validate }) {
  const input = toInput(values);
  const checked = schema ? check(schema, input, context) : { value: input };
  const problems = checked.problems ?? validate?.(checked.value) ?? {};
  const errors = {};
  for (const [name, problem] of Object.entries(problems)) {
    if (problem) set(errors, name, { type: problem.code, message: problemMessage(problem) });
  }
  return Object.keys(errors).length
    ? { values: {}, errors }
    : { values: { input, parsed: checked.value }, errors };
}

/**
 * react-hook-form, checked by the joi `schema` that the server uses. `toInput(values)` makes the
 * request's body from the fields, and `validate(parsed)` may add `{ field: Problem }`.
 *
 * `form.submit(work)` gives a press handler that calls `work(input, parsed)`. A refusal shows
 * beside its fields, or else in `form.error`, and the form keeps what was typed.
 */
export function useAppForm({ defaultValues, schema, context, toInput = same => same, validate }) {
  const form = useForm({
    defaultValues,
    context: { schema, context, toInput, validate },
    resolver: resolve,
  });
  const [error, setError] = useState();
  const [shownFields] = useState(() => new Set());

  function show(messages, fallback) {
    const shown = Object.keys(messages).filter(name => shownFields.has(name));
    for (const name of shown)
      form.setError(name, { message: messages[name] }, { shouldFocus: true });
    setError(shown.length ? undefined : fallback);
    vibrate('error');
  }

  const submit = work =>
    form.handleSubmit(
      async ({ input, parsed }) => {
        setError(undefined);
        try {
          await work(input, parsed);
        } catch (failure) {
          show(failure.fields ?? {}, messageOf(failure));
        }
      },
      errors => {
        const beside = [...shownFields].some(name => get(errors, name));
        setError(
          beside ? undefined : (Object.values(errors)[0].message ?? i18n.t('errors.invalid')),
        );
        vibrate('error');
      },
    );

  return { ...form, error, shownFields, submit };
}
