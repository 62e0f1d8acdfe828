const TIMEOUT_MS = 10_000;
const WORTH_RETRYING = [401, 403, 408, 429];

/**
 * Posts `{ to, body }` to the insurer's gateway. A failure throws, and the job is retried under the
 * same Idempotency-Key, except when the gateway refuses the message itself.
 */
async function deliver({ config, crypto, onError }, { sealed }, job) {
  const response = await fetch(config.smsUrl, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'idempotency-key': job.id,
      ...(config.smsToken && { authorization: `Bearer ${config.smsToken}` }),
    },
    body: crypto.open(Buffer.from(sealed, 'base64')),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(error => {
    throw failure(error.cause?.code ?? error.name);
  });
  await response.body?.cancel();
  if (response.ok) return;
  if (response.status >= 500 || WORTH_RETRYING.includes(response.status)) {
    throw failure(response.status);
  }
  onError(failure(response.status), 'The SMS gateway refused a message');
}

const failure = reason =>
  Object.assign(new Error('The SMS gateway failed'), { code: `SMS_${reason}` });

export default { workers: { sms: deliver } };
