import { foldIdentifier } from '@rafiq/rules/common/input';
import { field, joi } from '@rafiq/rules/common/schema';
import { RELATIONS } from '@rafiq/rules/members/cover';
import { sql } from 'kysely';
import { runHooks } from '../../core/hooks.js';
import { cell } from '../read/cells.js';
import { changedFields, disagreements, fault, runAll } from '../sql.js';

export const roles = ['admin'];

export const row = joi.object({
  policyNo: field.text(64).required(),
  class: field.text(40).required(),
  networkTier: field.text(40).required(),
  startDate: field.date().required(),
  endDate: field.date().required(),
  status: field.oneOf(['active', 'suspended', 'expired']),
  memberNo: field.text(64).required(),
  nationalId: field.identifier(),
  principalMemberNo: field.identifier(),
  relation: field.oneOf(RELATIONS).required(),
  fullName: field.text().required(),
  fullNameAr: field.text(),
  dateOfBirth: field.date().required(),
  gender: field.oneOf(['female', 'male', 'other', 'unknown']).required(),
  phone: field.phone().when('relation', { is: 'self', then: joi.required() }),
});

export const cells = {
  policyNo: cell.code,
  startDate: cell.date,
  endDate: cell.date,
  status: cell.choice({
    active: ['نشط', 'ساري'],
    suspended: ['موقوف', 'معلق'],
    expired: ['منتهي'],
  }),
  memberNo: cell.code,
  nationalId: cell.code,
  principalMemberNo: cell.code,
  relation: cell.choice({
    self: ['principal', 'employee', 'رئيسي', 'موظف'],
    spouse: ['wife', 'husband', 'زوج', 'زوجة'],
    child: ['son', 'daughter', 'ابن', 'ابنة', 'بنت'],
    parent: ['father', 'mother', 'أب', 'أم', 'والد', 'والدة'],
  }),
  dateOfBirth: cell.date,
  gender: cell.choice({ female: ['f', 'أنثى'], male: ['m', 'ذكر'], other: [], unknown: ['u'] }),
  phone: cell.code,
};

export const table = {
  text: `policyNo class networkTier status memberNo memberKey principalKey nationalIdHash relation
    fullName fullNameAr gender phone`,
  date: 'startDate endDate dateOfBirth',
  bytea: 'nationalIdSealed',
};

export const stage = ({ crypto }, values) =>
  values.map(({ nationalId, principalMemberNo, ...value }) => {
    const memberKey = foldIdentifier(value.memberNo);
    return {
      ...value,
      memberKey,
      principalKey: principalMemberNo ?? (value.relation === 'self' ? memberKey : null),
      nationalIdHash: nationalId && crypto.hash('national id', nationalId),
      nationalIdSealed: nationalId && `\\x${crypto.seal(nationalId).toString('hex')}`,
    };
  });

const PERSON = [
  ['nationalId', 'national_id_hash'],
  ...['relation', 'fullName', 'fullNameAr', 'dateOfBirth', 'gender', 'phone'],
];
const COVER = ['class', 'networkTier', 'endDate'];

/** One row per person and one per period of cover, each beside what is stored. */
export const compare = ctx =>
  runAll(
    ctx,
    // A class or tier that differs only in letter case is no change.
    ...['class', 'network_tier'].map(
      column => `update incoming i set ${column} = c.${column}
      from members m join covers c on c.member_id = m.id
      where (m.member_key, c.policy_no) = (i.member_key, i.policy_no)
        and c.${column} <> i.${column} and lower(c.${column}) = lower(i.${column})`,
    ),
    `create temp table people on commit drop as
    select i.*, coalesce(m.id, gen_random_uuid()) as id, m.id is null as is_new,
      coalesce(m.user_id, case when i.relation = 'self' then gen_random_uuid() end) as user_id,
      m.relation as old_relation, ${changedFields('i', 'm', PERSON)} as fields
    from (
      select member_key, min(line) as line, min(member_no) as member_no,
        min(principal_key) as principal_key, min(national_id_hash) as national_id_hash,
        (array_agg(national_id_sealed order by national_id_hash))[1] as national_id_sealed,
        min(relation) as relation, min(full_name) as full_name, min(full_name_ar) as full_name_ar,
        min(date_of_birth) as date_of_birth, min(gender) as gender, min(phone) as phone
      from incoming group by member_key
    ) i left join members m using (member_key)`,
    'create index on people (member_key)',
    'analyze people',
    `create temp table periods on commit drop as
    select i.line, i.policy_no, i.start_date, i.end_date, i.class, i.network_tier,
      p.id as member_id, p.is_new as is_new_member,
      coalesce(c.id, gen_random_uuid()) as cover_id, c.id is null as is_new_cover,
      coalesce(i.suspended, c.suspended, false) as suspended,
      c.end_date as old_end_date, c.class as old_class,
      c.network_tier as old_network_tier, c.suspended as old_suspended,
      case when c.id is null then array['startDate']
        else ${changedFields('i', 'c', [...COVER, ['status', 'suspended']])} end as fields
    from (
      select member_key, policy_no, start_date, min(line) as line, min(end_date) as end_date,
        min(class) as class, min(network_tier) as network_tier,
        bool_or(status = 'suspended') as suspended
      from incoming group by member_key, policy_no, start_date
    ) i join people p using (member_key)
    left join covers c
      on (c.member_id, c.policy_no, c.start_date) = (p.id, i.policy_no, i.start_date)`,
    'create index on periods (member_id)',
    'analyze periods',
  );

// These two sort instead of joining the file to itself, where one poor estimate would take hours.

/** Each person beside the other member, stored or earlier in the file, who has their national ID. */
const ID_OWNERS = sql`
  select line, coalesce(
    (select member_no from members where national_id_hash = p.national_id_hash and id <> p.id),
    lag(member_no) over (partition by national_id_hash order by line)
  ) as owner from people p where national_id_hash is not null`;

/** Each period beside one that it overlaps. Both would have limits of their own, which doubles them. */
const OVERLAPS = sql`
  select line, case
    when lag(end_date) over by_start > start_date then lag(dates) over by_start
    when lead(start_date) over by_start < end_date then lead(dates) over by_start
  end as other
  from (
    select distinct on (cover_id) *, start_date || ' – ' || end_date as dates from (
      select line, cover_id, member_id, policy_no, start_date, end_date from periods
      union all
      select null, c.id, member_id, policy_no, start_date, end_date
      from people p join covers c on c.member_id = p.id where not p.is_new
    ) given_or_stored order by cover_id, line
  ) afterwards
  window by_start as (partition by member_id, policy_no order by start_date)`;

export function faults({ today }, refused) {
  // A principal whose own row was refused is not reported again on each dependent's.
  const refusedKeys = refused.map(({ memberNo }) => foldIdentifier(memberNo).replace(/\0/g, ''));
  const where = condition => sql`from incoming i where ${condition}`;
  const dependents = sql`from people i
    left join people p on p.member_key = i.principal_key
    left join members m on m.member_key = i.principal_key
    where i.relation <> 'self'`;
  return [
    fault('memberNo', 'required', where(sql`member_key = ''`)),
    fault('endDate', 'importEndsBeforeStart', where(sql`end_date < start_date`)),
    fault('dateOfBirth', 'importNotBorn', where(sql`date_of_birth > ${today}`)),
    fault('status', 'importNotExpired', where(sql`status = 'expired' and end_date >= ${today}`)),
    fault(
      'principalMemberNo',
      'importOwnPrincipal',
      where(sql`relation = 'self' and principal_key <> member_key`),
    ),
    disagreements('member_key', [...PERSON, ['principalMemberNo', 'principal_key']]),
    disagreements('member_key, policy_no, start_date', [...COVER, 'status']),
    fault(
      'principalMemberNo',
      'principalUnknown',
      sql`${dependents} and coalesce(m.relation, p.relation, '') <> 'self'
        and coalesce(i.principal_key <> all(${refusedKeys}), true)`,
    ),
    fault(
      'principalMemberNo',
      'importOtherFamily',
      sql`${dependents} and i.old_relation <> 'self' and i.user_id <> coalesce(m.user_id, p.user_id)`,
    ),
    fault(
      'relation',
      'importOtherFamily',
      sql`from people i where (relation = 'self') <> (old_relation = 'self')`,
    ),
    fault(
      'nationalId',
      'importIdTaken',
      sql`from (${ID_OWNERS}) i where owner is not null`,
      'owner',
    ),
    fault(
      'startDate',
      'importOverlap',
      sql`from (${OVERLAPS}) i where line is not null and other is not null`,
      'other',
    ),
  ];
}

export const outcome = sql`
  select line, member_no as name, is_new,
    fields || array(select distinct unnest(c.fields) from periods c where c.member_id = p.id) as fields
  from people p`;

/** Each new or changed cover. Its `old_` columns are its own from before, or its predecessor's. */
const CHANGES = sql`(
  select p.cover_id, p.member_id, m.user_id, p.policy_no, p.is_new_member, p.is_new_cover,
    p.start_date, p.end_date, p.class, p.network_tier, p.suspended,
    coalesce(p.old_end_date, c.end_date) as old_end_date, coalesce(p.old_class, c.class) as old_class,
    coalesce(p.old_network_tier, c.network_tier) as old_network_tier,
    coalesce(p.old_suspended, c.suspended) as old_suspended
  from periods p join members m on m.id = p.member_id
  left join lateral (
    select * from covers where member_id = p.member_id and start_date < p.start_date
    order by start_date desc limit 1
  ) c on true
  where p.fields <> '{}'
)`;

export async function apply(ctx) {
  await sql`
    insert into users (id, phone, created_at)
    select user_id, phone, ${ctx.now} from people
    where relation = 'self' and (is_new or 'phone' = any(fields))
    on conflict (id) do update set phone = excluded.phone
  `.execute(ctx.db);
  await runAll(
    ctx,
    `insert into members as stored (id, user_id, member_no, member_key, national_id_hash,
      national_id_sealed, relation, full_name, full_name_ar, date_of_birth, gender, phone)
    select i.id, coalesce(i.user_id, m.user_id, p.user_id), i.member_no, i.member_key,
      i.national_id_hash, i.national_id_sealed, i.relation, i.full_name, i.full_name_ar,
      i.date_of_birth, i.gender, i.phone
    from people i left join people p on p.member_key = i.principal_key
    left join members m on m.member_key = i.principal_key
    where i.fields <> '{}'
    on conflict (id) do update set relation = excluded.relation, full_name = excluded.full_name,
      date_of_birth = excluded.date_of_birth, gender = excluded.gender,
      national_id_hash = coalesce(excluded.national_id_hash, stored.national_id_hash),
      national_id_sealed = coalesce(excluded.national_id_sealed, stored.national_id_sealed),
      full_name_ar = coalesce(excluded.full_name_ar, stored.full_name_ar),
      phone = coalesce(excluded.phone, stored.phone)`,
    `insert into covers (id, member_id, policy_no, class, network_tier, start_date, end_date, suspended)
    select cover_id, member_id, policy_no, class, network_tier, start_date, end_date, suspended
    from periods where fields <> '{}'
    on conflict (id) do update set class = excluded.class, network_tier = excluded.network_tier,
      end_date = excluded.end_date, suspended = excluded.suspended`,
  );
  await runHooks(ctx, 'membersImported', CHANGES);
}
