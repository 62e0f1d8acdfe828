import { rank } from '@rafiq/rules/vitals/alerts';
import { alertRecord } from '@rafiq/rules/vitals/records';
import { sql } from 'kysely';
import { anyOf, json } from '../core/db/sql.js';
import { conflict } from '../core/errors.js';
import { runHooks } from '../core/hooks.js';
import { memberNamed, userById } from '../members/queries.js';
import { sendSms } from '../sms/service.js';
import { presentAlert } from './queries.js';

function announce(ctx, member, id, status) {
  ctx.audit(`alert.${status}`, { subjectId: id, memberId: member.id });
  ctx.emit(member.userId, 'alert.updated', { id, memberId: member.id, status });
}

function notify(ctx, { id: memberId, userId }, id, kind) {
  const link = `rafiq://alerts/${id}?memberId=${memberId}`;
  ctx.notify({ userId, memberId, topic: 'alerts', kind: `alert.${kind}`, link });
}

// What members and staff did with an alert is theirs: the rules never write over it.
const upsert = (db, records) =>
  sql`
    insert into alerts (id, member_id, key, kind, severity, facts,
      created_at, started_at, last_at, ended_at, escalates_at)
    select * from json_to_recordset(${json(records)}) as r (
      id uuid, "memberId" uuid, key text, kind text, severity text, facts jsonb,
      "createdAt" timestamptz, "startedAt" timestamptz, "lastAt" timestamptz,
      "endedAt" timestamptz, "escalatesAt" timestamptz
    )
    on conflict (id) do update set facts = excluded.facts, started_at = excluded.started_at,
      last_at = excluded.last_at, ended_at = excluded.ended_at
  `.execute(db);

/** Stores what the rules decided, and tells the member. One sync makes at most one notification. */
export async function storeAlerts(ctx, member, { raised, updated, withdrawn }) {
  const recordOf = alert => alertRecord(member.id, alert);
  if (withdrawn.length) {
    const ids = withdrawn.map(alert => recordOf(alert).id);
    await ctx.db.deleteFrom('alerts').where(anyOf('id', ids)).execute();
    for (const id of ids) announce(ctx, member, id, 'withdrawn');
  }
  if (raised.length || updated.length) await upsert(ctx.db, [...raised, ...updated].map(recordOf));

  for (const { id, endedAt } of updated.map(recordOf)) {
    const status = endedAt ? 'ended' : 'ongoing';
    ctx.emit(member.userId, 'alert.updated', { id, memberId: member.id, status });
  }
  for (const alert of raised.map(each => presentAlert(ctx, member.id, each))) {
    ctx.audit('alert.raised', { subjectId: alert.id, memberId: member.id });
    ctx.emit(member.userId, 'alert.created', alert);
  }
  const [worst] = [...raised].sort(
    (a, b) => rank(b.severity) - rank(a.severity) || b.lastAt - a.lastAt,
  );
  if (worst && worst.severity !== 'info') notify(ctx, member, recordOf(worst).id, worst.severity);
}

const change = (db, id, values) =>
  db.updateTable('alerts').set(values).where('id', '=', id).returningAll().executeTakeFirst();

/** `at` is when the member did it, which for a phone that was offline is before now. */
export async function acknowledge(ctx, member, row, { cause = row.cause, at = ctx.now }) {
  const when = new Date(Math.min(Math.max(at, row.startedAt), ctx.now));
  const acknowledgedAt = row.acknowledgedAt ?? when;
  const stored = await change(ctx.db, row.id, { acknowledgedAt, cause, escalatesAt: null });
  await runHooks(ctx, 'alertAcknowledged', stored, member);
  announce(ctx, member, row.id, 'acknowledged');
  return stored;
}

/** Puts an urgent alert in the care team's queue, and sends the principal an SMS without detail. */
export async function escalate(ctx, { id, memberId }) {
  await change(ctx.db, id, { escalatesAt: null, escalatedAt: ctx.now });
  const member = await memberNamed(ctx.db, memberId);
  const { phone, language } = await userById(ctx.db, member.userId);
  const params = { emergency: ctx.config.emergencyNumber };
  await sendSms(ctx, { phone, language, kind: 'alertEscalated', params });
  notify(ctx, member, id, 'escalated');
  announce(ctx, member, id, 'escalated');
}

/** Takes an alert off the queue. It counts as acknowledged, so a later danger raises a new one. */
export async function closeEscalation(ctx, row, note) {
  if (!row.escalatedAt) throw conflict('alertNotEscalated');
  if (row.handledAt) throw conflict('alertHandled');
  const stored = await change(ctx.db, row.id, {
    handledAt: ctx.now,
    handledNote: note,
    acknowledgedAt: row.acknowledgedAt ?? ctx.now,
  });
  announce(ctx, await memberNamed(ctx.db, row.memberId), row.id, 'handled');
  return stored;
}
