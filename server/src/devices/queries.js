export const devicesOf = (db, memberId) =>
  db
    .selectFrom('deviceLinks')
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy('source')
    .execute();
