const TIMEOUT_MS = 10_000;

/** Posts `{ to, body }` to the insurer's gateway. A failure throws, and the job is retried. */
async function deliver({ config, crypto }, { sealed }) {
  const response = await fetch(config.smsUrl, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(config.smsToken && { authorization: `Bearer ${config.smsToken}` }),
    },
    body: crypto.open(Buffer.from(sealed, 'base64')),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
}

export default { workers: { sms: deliver } };
