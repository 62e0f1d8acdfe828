import { maskIban } from '@rafiq/rules/bank/iban';
import { badField, notFound } from '../core/errors.js';
import { userById } from '../members/queries.js';
import { sendSms } from '../sms/service.js';

const selectAccount = (db, userId) =>
  db.selectFrom('bankAccounts').selectAll().where('userId', '=', userId);

export const bankAccountOf = (db, userId) => selectAccount(db, userId).executeTakeFirst();

/** The account, held against changes until this write ends. */
export const lockBankAccount = (db, userId) =>
  selectAccount(db, userId).forUpdate().executeTakeFirst();

export function presentAccount(
  { crypto },
  { userId, holderName, bankName, ibanSealed, status, updatedAt },
) {
  const iban = crypto.open(ibanSealed).toString();
  return { userId, holderName, bankName, iban, maskedIban: maskIban(iban), status, updatedAt };
}

function announce(ctx, { userId, status }) {
  ctx.audit(`bankAccount.${status}`, { subjectId: userId });
  ctx.emit(userId, 'bankAccount.updated', { id: userId, status });
}

/** Any change makes the account pending again, and warns the registered phone. */
export async function saveBankAccount(ctx, { holderName, bankName, iban }) {
  const { db, crypto, actor, now } = ctx;
  const details = { holderName, bankName, ibanHash: crypto.hash('iban', iban) };
  const earlier = await lockBankAccount(db, actor.id);
  const unchanged = Object.entries(details).every(([name, value]) => earlier?.[name] === value);
  if (unchanged && earlier.status !== 'rejected') return earlier;

  const account = {
    ...details,
    userId: actor.id,
    ibanSealed: crypto.seal(iban),
    status: 'pending',
    updatedAt: now,
  };
  await db
    .insertInto('bankAccounts')
    .values(account)
    .onConflict(existing => existing.column('userId').doUpdateSet(account))
    .execute();
  const { phone, language } = await userById(db, actor.id);
  await sendSms(ctx, { phone, language, kind: 'bankChanged', params: { ending: iban.slice(-4) } });
  announce(ctx, account);
  return account;
}

/** Staff name the IBAN that they checked, so that one swapped in meanwhile is not verified. */
export async function reviewBankAccount(ctx, userId, { status, iban }) {
  const account = await lockBankAccount(ctx.db, userId);
  if (!account) throw notFound();
  if (account.ibanHash !== ctx.crypto.hash('iban', iban))
    throw badField('iban', 'ibanChanged', {}, 409);
  if (account.status === status) return account;

  const reviewed = await ctx.db
    .updateTable('bankAccounts')
    .set({ status, updatedAt: ctx.now })
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
  announce(ctx, reviewed);
  if (status !== 'pending') {
    ctx.notify({ userId, topic: 'claims', kind: `bank.${status}`, link: 'rafiq://bank' });
  }
  return reviewed;
}
