import { APPOINTMENT_STATUSES, bookingSchema, LATE_LIMIT } from '@rafiq/rules/booking/appointment';
import { field, joi } from '@rafiq/rules/common/schema';
import { ofMember, ofRecord, staff } from '../core/access.js';
import { anyOf } from '../core/db/sql.js';
import { listQuery, page } from '../core/page.js';
import { withPatient } from './patient.js';
import {
  appointmentById,
  book,
  cancelByMember,
  closeByStaff,
  join,
  presentAppointment,
  selectAppointments,
} from './service.js';

const own = ofRecord('appointments');
const careTeam = staff(['care'], { table: 'appointments', byReference: true });
const pageOf = (select, query, order) =>
  page(select, query, { by: ['slotStart', 'id'], order, present: presentAppointment });

export default [
  {
    method: 'GET',
    url: '/appointments',
    summary: 'Appointments: upcoming ones soonest first, others latest first',
    access: ofMember(),
    query: listQuery({ memberId: field.id(), when: field.oneOf(['upcoming', 'past']) }),
    handler({ db, now, memberIds, query }) {
      const upcoming = eb =>
        eb('status', '=', 'booked').and('slotStart', '>=', new Date(now - LATE_LIMIT));
      const select = selectAppointments(db)
        .where(anyOf('memberId', memberIds))
        .$if(query.when === 'upcoming', all => all.where(upcoming))
        .$if(query.when === 'past', all => all.where(eb => eb.not(upcoming(eb))));
      return pageOf(select, query, query.when === 'upcoming' ? 'asc' : 'desc');
    },
  },
  {
    method: 'GET',
    url: '/appointments/:id',
    summary: 'One appointment',
    access: own,
    handler: ctx => appointmentById(ctx, ctx.record),
  },
  {
    method: 'POST',
    url: '/appointments',
    summary: 'Book a slot. A home visit needs an address.',
    access: ofMember(),
    body: bookingSchema,
    creates: { table: 'appointments', answer: appointmentById },
    handler: book,
  },
  {
    method: 'POST',
    url: '/appointments/:id/cancel',
    summary: 'Cancel, up to 2 hours before the slot',
    access: own,
    async handler(ctx) {
      await cancelByMember(ctx, ctx.record);
      return appointmentById(ctx, ctx.record);
    },
  },
  {
    method: 'POST',
    url: '/appointments/:id/join',
    summary: 'The URL of the video call, from 10 minutes before the slot',
    access: own,
    handler: join,
  },
  {
    method: 'GET',
    url: '/staff/appointments',
    summary: 'Appointments by status, soonest first',
    office: {
      command: 'appointments list',
      columns: ['reference', 'slotStart', 'fullName', 'mode', 'service', 'address'],
    },
    access: staff(['care']),
    query: listQuery({ status: field.oneOf(APPOINTMENT_STATUSES).default('booked') }),
    handler: ({ db, query }) =>
      pageOf(
        withPatient(selectAppointments(db), 'appointments').where('status', '=', query.status),
        query,
        'asc',
      ),
  },
  {
    method: 'POST',
    url: '/staff/appointments/:id/join',
    summary: 'The clinician’s URL for the video call',
    office: 'appointments join',
    access: careTeam,
    handler: join,
  },
  {
    method: 'POST',
    url: '/staff/appointments/:id/status',
    summary: 'Close an appointment. The member is told of a cancellation.',
    office: 'appointments close',
    access: careTeam,
    body: joi.object({ status: field.oneOf(['completed', 'no_show', 'cancelled']).required() }),
    async handler(ctx) {
      await closeByStaff(ctx, ctx.record, ctx.body.status);
      return appointmentById(ctx, ctx.record);
    },
  },
];
