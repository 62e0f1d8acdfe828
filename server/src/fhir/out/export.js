import { Readable } from 'node:stream';
import { dateIn, DAY } from '@rafiq/rules/common/calendar';
import { VITAL_KINDS } from '@rafiq/rules/vitals/kinds';
import { sql } from 'kysely';
import { Download } from '../../core/http/download.js';
import { coversOf } from '../../members/queries.js';
import { withoutBlanks } from './elements.js';
import { conditionOf, observationOf } from './health.js';
import { coverageOf, explanationOf, patientOf } from './insurance.js';

const READINGS_AT_ONCE = 500;

async function explanationsOf(ctx, member) {
  const claims = await ctx.db
    .selectFrom('claims')
    .selectAll()
    .select(sql`(select name from benefits where id = benefit_id)`.as('benefitName'))
    .select(
      sql`(select max(paid_at) from payments where claim_id = claims.id and status = 'paid')`.as(
        'paidAt',
      ),
    )
    .where('memberId', '=', member.id)
    .orderBy('createdAt')
    .execute();
  return claims.map(claim =>
    explanationOf(ctx, {
      ...claim,
      paidOn: claim.paidAt && dateIn(claim.paidAt, ctx.config.timeZone),
    }),
  );
}

async function conditionsOf({ db }, member) {
  const conditions = db.selectFrom('conditions').selectAll().where('memberId', '=', member.id);
  return (await conditions.orderBy('createdAt').execute()).map(conditionOf);
}

async function* observationsOf({ db, now, query }, member) {
  const since = new Date(query.readingDays ? now - query.readingDays * DAY : 0);
  for (const kind of VITAL_KINDS) {
    for (let last = { takenAt: since, value: -1, value2: -1, resting: false }; last;) {
      const { rows } = await sql`
        select * from readings where member_id = ${member.id} and kind = ${kind} and not deleted
          and (taken_at, value, value2, resting) > (${last.takenAt}, ${last.value}, ${last.value2}, ${last.resting})
        order by taken_at, value, value2, resting limit ${READINGS_AT_ONCE}
      `.execute(db);
      yield rows.map(observationOf);
      last = rows[READINGS_AT_ONCE - 1];
    }
  }
}

const entriesOf = (resources, replacer) =>
  resources
    .map(resource => JSON.stringify({ fullUrl: `urn:uuid:${resource.id}`, resource }, replacer))
    .join(',\n');

/** A member's records as a collection Bundle. Readings are streamed, since years of them are large. */
export async function exportMember(ctx, member, { withClaims, withHealth }) {
  const resources = [
    patientOf(member),
    ...(await coversOf(ctx.db, [member.id])).map(cover => coverageOf(ctx, member, cover)),
    ...(withClaims ? await explanationsOf(ctx, member) : []),
    ...(withHealth ? await conditionsOf(ctx, member) : []),
  ];
  async function* text() {
    const timestamp = ctx.now.toISOString();
    yield `{"resourceType":"Bundle","type":"collection","timestamp":"${timestamp}","entry":[\n`;
    yield entriesOf(resources, withoutBlanks);
    // An observation has no blanks, and a replacer would make it several times slower to write.
    for await (const page of withHealth ? observationsOf(ctx, member) : []) {
      if (page.length) yield `,\n${entriesOf(page)}`;
    }
    yield '\n]}\n';
  }
  return new Download({
    name: 'rafiq-fhir.json',
    type: 'application/fhir+json; charset=utf-8',
    bytes: Readable.from(text(), { objectMode: false }),
  });
}
