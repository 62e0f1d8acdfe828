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
