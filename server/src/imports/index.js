import { check } from '@rafiq/rules/common/schema';
import { parse } from 'csv-parse/sync';
import { staff } from '../core/access.js';
import * as benefits from './benefits.js';
import * as members from './members.js';

const texts = {
  errors: {
    principalUnknown: {
      en: 'No principal has this membership number.',
      ar: 'لا يوجد عضو رئيسي برقم العضوية هذا.',
    },
  },
};

async function importRows(ctx, kind) {
  const records = parse(ctx.request.body, {
    columns: true,
    bom: true,
    skip_empty_lines: true,
    cast: text => text || undefined,
  });
  const checked = records.map(record => check(kind.row, record, ctx.config));
  const errors = checked.flatMap(({ problems = {} }, index) =>
    Object.entries(problems).map(([column, { code, params }]) => ({
      row: index + 2,
      column,
      message: ctx.t(`errors.${code}`, params),
    })),
  );
  const counts = { created: 0, updated: 0 };
  if (errors.length) return { ...counts, errors };
  const values = checked
    .map(({ value }) => value)
    .sort((a, b) => kind.comesFirst(b) - kind.comesFirst(a));
  for (const value of values) counts[(await kind.apply(ctx, value)) ? 'created' : 'updated'] += 1;
  return { ...counts, errors };
}

const routes = Object.entries({ members, benefits }).map(([name, kind]) => ({
  method: 'POST',
  url: `/staff/imports/${name}`,
  summary: `Import ${name} from CSV`,
  office: `import ${name}`,
  access: staff(['admin']),
  file: { types: ['text/csv'] },
  bodyLimit: 5 * 1024 * 1024,
  handler: ctx => importRows(ctx, kind),
}));

export default {
  routes,
  texts: [texts],
  plugin: app =>
    app.addContentTypeParser('text/csv', { parseAs: 'string' }, async (_, text) => text),
};
