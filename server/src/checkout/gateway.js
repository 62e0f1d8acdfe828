import { createHmac } from 'node:crypto';
import { joi } from '@rafiq/rules/common/schema';
import { Refusal } from '../core/errors.js';
import { publicUrl } from '../pages/html.js';

const TIMEOUT_MS = 10_000;
const checkoutAnswer = joi
  .object({
    url: joi
      .string()
      .uri({ scheme: ['http', 'https'] })
      .required(),
  })
  .unknown();

export const usesTestCheckout = config => config.mode === 'demo' && !config.paymentUrl;
export const takesPayments = config => Boolean(config.paymentUrl) || usesTestCheckout(config);

/** What a callback's `signature` must be. With no gateway, the key is one that nobody else has. */
export const signatureOf = (
  { config, crypto },
  { orderId, paymentRef, status, amountMinor, currency },
) =>
  createHmac('sha256', config.paymentSecret ?? crypto.keyFor('test checkout'))
    .update([orderId, paymentRef, status, amountMinor, currency].join('\n'))
    .digest('hex');

export const testCheckoutPath = ({ crypto }, orderId) =>
  `/demo/checkout/${orderId}/${crypto.hash('test checkout', orderId)}`;

/** Asks the gateway for its card page. It learns a reference and an amount, and no medicine. */
export async function checkoutUrl(ctx, order) {
  const { config, language } = ctx;
  if (usesTestCheckout(config))
    return publicUrl(ctx, `${testCheckoutPath(ctx, order.id)}?lang=${language}`);
  try {
    const response = await fetch(config.paymentUrl, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(config.paymentToken && { authorization: `Bearer ${config.paymentToken}` }),
      },
      body: JSON.stringify({
        orderId: order.id,
        reference: order.reference,
        amountMinor: order.copay,
        currency: order.currency,
        language,
        callbackUrl: publicUrl(ctx, '/payments/callback'),
        returnUrl: publicUrl(ctx, `/payments/return?lang=${language}`),
      }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const answer = await response.json();
    if (!response.ok) throw new Error(`The payment gateway answered ${response.status}`);
    return joi.attempt(answer, checkoutAnswer).url;
  } catch (error) {
    ctx.onError(error, 'The payment gateway gave no checkout');
    throw new Refusal(503, 'gatewayUnavailable');
  }
}
