import { foldSearch } from '@rafiq/rules/common/input';
import { sql } from 'kysely';

/**
 * Claims with one of these files, or with the same patient, date, provider and amount, each with
 * what it `matches`: `file` or `details`. With `memberIds`, only those members' claims.
 */
export async function findLookAlikes(db, bill, fileHashes, memberIds = null) {
  const { memberId, serviceDate, providerName = '', amount = null, currency } = bill;
  const { rows } = await sql`
    select distinct on (c.reference) c.id, c.member_id, c.reference, found.matches
    from (
      select claim_id, 'file' as matches from receipts where file_hash = any(${fileHashes})
      union all
      select id, 'details' from claims
      where member_id = ${memberId} and service_date = ${serviceDate}
        and provider_key = ${foldSearch(providerName)} and amount = ${amount} and currency = ${currency}
    ) found
    join claims c on c.id = found.claim_id
    where ${memberIds}::uuid[] is null or c.member_id = any(${memberIds})
    order by c.reference desc, found.matches desc
    limit 5
  `.execute(db);
  return rows;
}
