import { submit, useUnsent } from '../../../api/writes';

const pathOf = step => `/steps/${step.id}`;

/** Steps as the member last left them, ticks that are not sent yet included, and the way to tick. */
export function useTicks(steps) {
  const unsent = useUnsent('step').filter(write => !write.refusal);
  const ticks = new Map(unsent.map(({ path, body }) => [path, body.done]));
  const toggle = step =>
    submit({
      kind: 'step',
      method: 'PUT',
      path: pathOf(step),
      body: { done: !step.done },
      refresh: ['/programs', '/home'],
      wait: false,
    });
  return [
    steps.map(step => ({
      ...step,
      done: ticks.get(pathOf(step)) ?? step.done,
      unsent: ticks.has(pathOf(step)),
    })),
    toggle,
  ];
}
