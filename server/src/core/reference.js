import { sql } from 'kysely';

/** A short, unique reference that can be read over the phone, such as `C-100042`. */
export const nextReference = prefix =>
  sql`${sql.lit(`${prefix}-`)} || nextval('reference_numbers')`;
