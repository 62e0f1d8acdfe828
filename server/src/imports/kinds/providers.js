import { joi } from '@rafiq/rules/common/schema';
import { providerFields, providerRow } from '@rafiq/rules/providers/provider';
import texts from '@rafiq/rules/providers/texts';
import { sql } from 'kysely';
import { snakeCase } from '../../core/db/names.js';
import { anyOf } from '../../core/db/sql.js';
import { cell } from '../read/cells.js';
import { changedFields, disagreements, runAll } from '../sql.js';

export const roles = ['admin'];

export const row = joi.object(providerFields);

/** Takes a code, or the label that the app shows for it in either language. */
const labelled = labels =>
  cell.choice(
    Object.fromEntries(Object.entries(labels).map(([code, { en, ar }]) => [code, [en, ar]])),
  );
const specialty = labelled(texts.services);

export const cells = {
  code: cell.code,
  type: labelled(texts.providerTypes),
  specialties: content => cell.list(content).map(specialty),
  lat: cell.decimal,
  lng: cell.decimal,
  phone: cell.code,
  active: cell.yesNo,
};

export const table = {
  text: 'code type name nameAr tier city cityAr address addressAr hours hoursAr phone searchText',
  'text[]': 'specialties',
  float8: 'lat lng',
  boolean: 'active',
};

/** A blank cell keeps what is stored, except that a provider that has moved gets its new city. */
export async function stage({ db }, values) {
  const codes = values.map(({ code }) => code);
  const stored = await db.selectFrom('providers').selectAll().where(anyOf('code', codes)).execute();
  const byCode = new Map(stored.map(provider => [provider.code, provider]));
  return values.map(value => {
    const { city, cityAr, ...old } = byCode.get(value.code) ?? {};
    const stays = old.lat === value.lat && old.lng === value.lng && (value.city ?? city) === city;
    return {
      ...providerRow({ ...old, ...(stays && { city, cityAr }), ...value }),
      line: value.line,
    };
  });
}

const FIELDS = Object.keys(providerFields);
const COLUMNS = [...FIELDS, 'searchText'].map(snakeCase);

export const faults = () => [disagreements('code', FIELDS)];

export const outcome = sql.raw(`
  select distinct on (code) line, code as name, p.id is null as is_new,
    ${changedFields('i', 'p', FIELDS)} as fields
  from incoming i left join providers p using (code) order by code, line`);

export const apply = ctx =>
  runAll(
    ctx,
    `insert into providers (id, ${COLUMNS})
    select distinct on (code) gen_random_uuid(), ${COLUMNS} from incoming order by code, line
    on conflict (code) do update set (${COLUMNS}) = (${COLUMNS.map(name => `excluded.${name}`)})`,
  );
