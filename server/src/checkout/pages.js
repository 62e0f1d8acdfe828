import { randomUUID } from 'node:crypto';
import { formatMoney, toMajor } from '@rafiq/rules/common/money';
import { notFound } from '../core/errors.js';
import { languageOf } from '../core/i18n.js';
import { htmlPage } from '../pages/html.js';
import { signatureOf, testCheckoutPath, usesTestCheckout } from './gateway.js';

const sheet = (title, content) => ({
  title,
  body: `<main class="sheet"><h1>${title}</h1>${content}</main>`,
});

/** The demo's gateway: a page that takes no card, and then calls back as a real one would. */
function addTestCheckout(app, services) {
  const route = '/demo/checkout/:orderId/:key';
  function orderOf({ url, params: { orderId } }) {
    if (url.split('?')[0] !== testCheckoutPath(services, orderId)) throw notFound();
    return services.db
      .selectFrom('medOrders')
      .selectAll()
      .where('id', '=', orderId)
      .executeTakeFirst();
  }

  app.get(
    route,
    htmlPage(services, async ({ request, t, language }) => {
      const { reference, copay, currency } = await orderOf(request);
      const amount = formatMoney(toMajor(copay, currency), currency, language);
      return sheet(
        t('checkoutPage.test'),
        `<p>${t('checkoutPage.testNote', { reference })}</p>
        <form method="post" enctype="text/plain"><button name="status" value="paid">${t('checkoutPage.pay', { amount })}</button><button name="status" value="failed">${t('checkoutPage.decline')}</button></form>`,
      );
    }),
  );

  app.post(route, async (request, reply) => {
    const { id, copay, currency } = await orderOf(request);
    const status = String(request.body).startsWith('status=paid') ? 'paid' : 'failed';
    const result = {
      orderId: id,
      paymentRef: `test-${randomUUID()}`,
      status,
      amountMinor: copay,
      currency,
    };
    const payload = { ...result, signature: signatureOf(services, result) };
    await app.inject({ method: 'POST', url: '/payments/callback', payload });
    return reply.redirect(`/payments/return?lang=${languageOf(request.query.lang)}`, 303);
  });
}

export function addPages(app, services) {
  app.get(
    '/payments/return',
    htmlPage(services, ({ t }) =>
      sheet(t('checkoutPage.done'), `<p>${t('checkoutPage.doneNote')}</p>`),
    ),
  );
  if (usesTestCheckout(services.config)) addTestCheckout(app, services);
}
