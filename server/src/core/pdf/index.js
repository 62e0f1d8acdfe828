import { Download } from '../http/download.js';

/**
 * An A4 document under the insurer's header, in `ctx.language`, as a route's answer. Texts come
 * translated. `blocks` may be nested and falsy ones are skipped; `blocks.js` and `figures.js` say
 * what each type takes. The libraries load with the first document.
 */
export async function renderPdf(ctx, { name, ...content }) {
  const { drawDocument } = await import('./document.js');
  return new Download({ bytes: await drawDocument(ctx, content), type: 'application/pdf', name });
}
