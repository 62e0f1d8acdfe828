/** Sends the text at `sms.<kind>` as part of a write. The demo keeps it instead of sending it. */
export async function sendSms(ctx, { phone, language, kind, params }) {
  const body = ctx.translate[language](`sms.${kind}`, params);
  if (ctx.config.mode === 'demo') {
    await ctx.db.insertInto('demoSms').values({ phone, body }).execute();
    ctx.afterCommit(() => ctx.onDemoSms?.({ phone, body }));
  } else {
    const sealed = ctx.crypto.seal(JSON.stringify({ to: phone, body })).toString('base64');
    await ctx.jobs.enqueue(ctx, 'sms', { sealed });
  }
}
