import { sql } from 'kysely';

/** Adds to a select of `table` what the care team needs in order to know and reach its patient. */
export const withPatient = (select, table) =>
  select
    .innerJoinLateral(
      sql`(
        select member_no, full_name, date_of_birth, allergies, coalesce(m.phone, u.phone) as phone
        from members m join users u on u.id = m.user_id where m.id = ${sql.ref(`${table}.memberId`)}
      )`.as('patient'),
      join => join.onTrue(),
    )
    .selectAll('patient');

/** Looked up each time, since an import can move a dependent to another family. */
async function userOf(db, memberId) {
  const member = db.selectFrom('members').select('userId').where('id', '=', memberId);
  return (await member.executeTakeFirst()).userId;
}

/** Sends a socket event to the phone that manages a record's member. */
export const emitTo = async (ctx, { memberId }, event, payload) =>
  ctx.emit(await userOf(ctx.db, memberId), event, payload);

/** Notifies that phone about the record, with a link to `path` in the app. */
export const notifyOf = async (ctx, { memberId, reference }, { topic = 'care', kind, path }) =>
  ctx.notify({
    userId: await userOf(ctx.db, memberId),
    memberId,
    topic,
    kind,
    params: { reference },
    link: `rafiq://${path}?memberId=${memberId}`,
  });
