import { submit, useUnsent } from '../../../api/writes';

const laneOf = ({ id }) => `form ${id}`;

/** Queues a form's answers as its `draft` or to `submit` it, in place of any that still wait. */
export const sendAnswers = (form, step, answers, unsent) =>
  submit({
    kind: 'form',
    lane: laneOf(form),
    method: step === 'draft' ? 'PUT' : 'POST',
    path: `/forms/${form.id}/${step}`,
    body: { answers },
    refresh: ['/forms'],
    editLink: `rafiq://forms/${form.id}`,
    replaces: unsent?.id,
  });

/** A form as the member left it: its `answers`, an `unsent` write, and whether it is `final`. */
export function useFormProgress(form) {
  const unsent = useUnsent('form')
    .filter(({ lane }) => lane === laneOf(form))
    .at(-1);
  if (form.status === 'submitted') return { unsent, final: true, answers: form.answers };
  const final = Boolean(unsent?.path.endsWith('/submit') && !unsent.refusal);
  return { unsent, final, answers: unsent?.body.answers ?? form.answers };
}
