import ruleTexts from '@rafiq/rules/booking/texts';
import texts from './texts';

export default {
  texts: [ruleTexts, texts],
  screens: {
    Book: { path: 'book', load: () => import('./BookScreen') },
    Appointments: { path: 'appointments', load: () => import('./AppointmentsScreen') },
  },
  menu: [
    {
      group: 'getCare',
      order: 10,
      icon: 'calendar-plus',
      title: 'booking.title',
      hint: 'booking.hint',
      link: 'rafiq://book',
    },
    {
      group: 'getCare',
      order: 20,
      icon: 'calendar-check-outline',
      title: 'appointments.title',
      hint: 'appointments.hint',
      link: 'rafiq://appointments',
    },
  ],
  live: { 'appointment.updated': ['/appointments', '/slots'] },
  offline: ({ member, loadList }) =>
    loadList('/appointments', { memberId: member.id, when: 'upcoming' }),
};
