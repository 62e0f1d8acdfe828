/**
 * Lets features react to one another without importing each other. Calls every feature's
 * `hooks[name](ctx, ...args)` in turn, inside the caller's write, and gives their answers.
 */
export async function runHooks(ctx, name, ...args) {
  const answers = [];
  for (const { hooks } of ctx.features) {
    if (hooks?.[name]) answers.push(await hooks[name](ctx, ...args));
  }
  return answers;
}
