import { localized } from '@rafiq/rules/common/translations';
import { Download } from '../http/download.js';
import { inThreads } from '../threads.js';

const draw = inThreads(new URL('./document.js', import.meta.url));

/**
 * An A4 document under the insurer's header, in `ctx.language`, as a route's answer. Texts come
 * translated. `blocks` are plain data, may be nested, and falsy ones are skipped; `blocks.js` and
 * `figures.js` say what each type takes.
 */
export async function renderPdf({ language, config, now, today }, { name, ...content }) {
  const insurer = localized(config, 'insurerName', language);
  const bytes = Buffer.from(await draw({ ...content, language, insurer, now, today }));
  return new Download({ bytes, type: 'application/pdf', name });
}
