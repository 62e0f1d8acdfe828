import { foldIdentifier } from '@rafiq/rules/common/input';
import { ID_PATTERN } from '@rafiq/rules/common/schema';
import { anyOf } from '../../core/db/sql.js';
import { badField } from '../../core/errors.js';
import { selectMembers } from '../../members/queries.js';
import { checked, cut, hasCode, keyOf } from './elements.js';
import { target } from './schemas.js';

const withoutVersion = url => url.replace(/\/_history\/.*/, '');

/**
 * Follows one of a resource's references, into itself or its Bundle. Gives what is known of the other
 * end: its `identifiers`, its `id`, and its `display`, `name` and `birthDate`.
 */
export function follow({ resource, entries }, path) {
  const { reference = '', identifier, display } = resource[path] ?? {};
  const url = withoutVersion(reference);
  const [type, id] = url.split('/').slice(-2);
  const isIt = ({ fullUrl, resource: other }) =>
    fullUrl === url || (id && other?.resourceType === type && other.id === id);
  const found = url.startsWith('#')
    ? resource.contained?.find(other => other.id === url.slice(1))
    : entries.find(isIt)?.resource;
  const known = found ? checked(target, found, path) : {};
  const identifiers = [identifier, ...(known.identifier ?? [])].filter(each => each?.value);
  // A contained resource's id means nothing outside its container.
  return {
    ...known,
    id: url.startsWith('#') ? undefined : (known.id ?? id),
    url,
    display,
    identifiers,
  };
}

/** The member whose number the patient carries. A birth date, if given, must be theirs too. */
export async function memberOf({ db }, source) {
  const { identifiers, id, birthDate } = follow(source, 'patient');
  const marked = identifiers.filter(({ type }) => hasCode(type, 'MB'));
  const numbers = (marked.length ? marked : identifiers).map(({ value }) => value);
  if (!numbers.length && id) numbers.push(id);
  if (!numbers.length) throw badField('patient', 'fhirNoMemberNo');
  const members = await selectMembers(db)
    .where(eb =>
      eb.or([
        anyOf('memberKey', numbers.map(foldIdentifier)),
        anyOf(
          'id',
          numbers.filter(number => ID_PATTERN.test(number)),
        ),
      ]),
    )
    .execute();
  if (members.length !== 1) {
    throw badField('patient', members.length ? 'fhirTwoMembers' : 'fhirMemberUnknown');
  }
  if (birthDate && !members[0].dateOfBirth.startsWith(birthDate)) {
    throw badField('patient.birthDate', 'fhirBirthDate');
  }
  return members[0];
}

const personName = ([{ text, given = [], family = '' } = {}] = []) =>
  text ?? [...given, family].join(' ').trim();

/** The provider's names: the network's for its code, else its own, else whatever identifies it. */
export async function providerOf({ db }, source) {
  const { identifiers, id, url, display, name } = follow(source, 'provider');
  const codes = identifiers.length ? identifiers.map(({ value }) => value) : [id ?? ''];
  const given = display ?? (typeof name === 'string' ? name : personName(name));
  const listed = await db
    .selectFrom('providers')
    .select(['name', 'nameAr'])
    .where(anyOf('code', codes))
    .executeTakeFirst();
  const providerName = given || listed?.name || identifiers[0]?.value || url;
  if (!providerName) throw badField('provider', 'required');
  const providerNameAr = providerName === listed?.name ? listed.nameAr : undefined;
  return { providerName: cut(providerName, 160), providerNameAr: providerNameAr ?? undefined };
}

/**
 * The member's claim or pre-approval that a response answers, locked, with the `services` of its
 * items. It is named as its Claim was, or by our reference or its externalId.
 */
export async function requestOf({ db }, source, member) {
  const { use, preAuthRef } = source.resource;
  const { identifiers, id } = follow(source, 'request');
  const names = [...identifiers.map(({ value }) => value), id, preAuthRef].filter(Boolean);
  if (!names.length) throw badField('request', 'fhirNoRequest');
  const taken = await db
    .selectFrom('fhirResources')
    .selectAll()
    .where('memberId', '=', member.id)
    .where('use', '=', use)
    .where(
      identifiers.length
        ? anyOf(
            'key',
            identifiers.map(each => `${use} ${keyOf(each)}`),
          )
        : anyOf('resourceId', [id]),
    )
    .execute();
  const table = use === 'claim' ? 'claims' : 'preApprovals';
  const columns = use === 'claim' ? ['reference', 'externalId'] : ['reference'];
  const records = await db
    .selectFrom(table)
    .selectAll()
    .where('memberId', '=', member.id)
    .where(eb =>
      taken.length
        ? anyOf(
            'id',
            taken.map(({ recordId }) => recordId),
          )
        : eb.or(columns.map(column => anyOf(column, names))),
    )
    .forNoKeyUpdate()
    .execute();
  if (records.length !== 1) throw badField('request', 'fhirRequestUnknown', { name: names[0] });
  return { record: records[0], services: taken[0]?.services };
}
