import { languageOf } from '../core/i18n.js';

const STYLE = `
  body { margin: 0; font: 16px/1.5 system-ui, sans-serif; background: #f8fafc; color: #1e293b }
  .sheet { max-width: 420px; margin: 0 auto; padding: 32px 16px; text-align: center }
  .sheet button { width: 100%; min-height: 52px; margin-top: 12px; border: 0; border-radius: 12px;
    font: inherit; font-weight: 700; background: #eef2ff; color: #4f46e5 }
  .sheet button:first-child { background: #4f46e5; color: #fff }
`;
const POLICY = `default-src 'self'; style-src 'self' 'unsafe-inline'; frame-ancestors 'self'`;

/** The address at which phones and the gateway reach this server. */
export const publicUrl = ({ config, request }, path) =>
  new URL(
    path,
    config.publicUrl ?? `${config.mode === 'demo' ? request.protocol : 'https'}://${request.host}`,
  ).href;

/**
 * A handler for a page that the app opens in a web view, in the language of `?lang`. `render` gives
 * its `{ title, body }` as HTML, which must hold none of the request's text.
 */
export const htmlPage = (services, render) => async (request, reply) => {
  const language = languageOf(request.query.lang);
  const { title, body } = await render({ request, language, t: services.translate[language] });
  reply.type('text/html; charset=utf-8').header('content-security-policy', POLICY);
  return `<!doctype html>
<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<title>${title}</title><style>${STYLE}</style>
${body}
</html>`;
};
