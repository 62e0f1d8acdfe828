import { URGENT_STATUSES, urgentSchema } from '@rafiq/rules/booking/urgent';
import { field } from '@rafiq/rules/common/schema';
import { withPatient } from '../booking/patient.js';
import { callUrl } from '../calls/rooms.js';
import { ofMember, ofRecord, staff } from '../core/access.js';
import { anyOf } from '../core/db/sql.js';
import { conflict } from '../core/errors.js';
import { listQuery, page } from '../core/page.js';
import {
  endSession,
  enqueue,
  expirySweep,
  selectSessions,
  sessionById,
  takeNext,
} from './queue.js';
import texts from './texts.js';

const own = ofRecord('urgentSessions', { consentFree: true });
const careTeam = staff(['care'], { table: 'urgentSessions', byReference: true });
const forClinician = db => withPatient(selectSessions(db), 'urgentSessions');

const join = {
  method: 'POST',
  summary: 'The URL of a connected session’s video call',
  handler(ctx) {
    if (ctx.record.status !== 'connected') throw conflict('urgentNotConnected');
    return callUrl(ctx, ctx.record.roomId);
  },
};
const end = {
  method: 'POST',
  summary: 'End the call, or leave the queue',
  async handler(ctx) {
    await endSession(ctx, ctx.record);
    return sessionById(ctx, ctx.record);
  },
};

const routes = [
  {
    method: 'POST',
    url: '/urgent-sessions',
    summary: 'Queue for a doctor. It needs neither consent nor cover.',
    access: ofMember({ consentFree: true }),
    body: urgentSchema,
    creates: { table: 'urgentSessions', answer: sessionById },
    handler: enqueue,
  },
  {
    method: 'GET',
    url: '/urgent-sessions',
    summary: 'Urgent sessions, latest first',
    access: ofMember(),
    query: listQuery({ memberId: field.id() }),
    handler: ({ db, memberIds, query }) =>
      page(selectSessions(db).where(anyOf('memberId', memberIds)), query, { by: ['seq'] }),
  },
  {
    method: 'GET',
    url: '/urgent-sessions/:id',
    summary: 'One session, with its place in the queue',
    access: own,
    handler: ctx => sessionById(ctx, ctx.record),
  },
  { ...join, url: '/urgent-sessions/:id/join', access: own },
  { ...end, url: '/urgent-sessions/:id/end', access: own },
  {
    method: 'GET',
    url: '/staff/urgent-sessions',
    summary: 'Urgent sessions by status, longest waiting first',
    office: {
      command: 'urgent list',
      columns: ['reference', 'queuePos', 'fullName', 'reason', 'phone', 'createdAt'],
    },
    access: staff(['care']),
    query: listQuery({ status: field.oneOf(URGENT_STATUSES).default('queued') }),
    handler: ({ db, query }) =>
      page(forClinician(db).where('status', '=', query.status), query, {
        by: ['seq'],
        order: 'asc',
      }),
  },
  {
    method: 'POST',
    url: '/staff/urgent-sessions/next',
    summary: 'Take whoever has waited longest, and get the clinician’s URL',
    office: 'urgent next',
    access: staff(['care']),
    async handler(ctx) {
      const { id } = await takeNext(ctx);
      const session = await forClinician(ctx.db).where('id', '=', id).executeTakeFirst();
      return { ...session, url: (await callUrl(ctx, session.roomId)).url };
    },
  },
  { ...join, url: '/staff/urgent-sessions/:id/join', office: 'urgent join', access: careTeam },
  { ...end, url: '/staff/urgent-sessions/:id/end', office: 'urgent end', access: careTeam },
];

export default { routes, texts: [texts], sweeps: [expirySweep] };
