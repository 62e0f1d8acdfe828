import ruleTexts from '@rafiq/rules/medications/texts';
import { keepReminders, remindersSettled } from './reminders';
import texts from './texts';

export default {
  texts: [ruleTexts, texts],
  screens: {
    Medications: { path: 'medications', load: () => import('./MedicationsScreen') },
    Medication: { load: () => import('./MedicationScreen') },
    Reorder: { load: () => import('./ReorderScreen') },
    Order: { path: 'orders/:id', load: () => import('./OrderScreen') },
    Checkout: { load: () => import('./CheckoutScreen') },
  },
  menu: {
    group: 'myCare',
    order: 10,
    icon: 'pill',
    title: 'medications.title',
    hint: 'medications.hint',
    link: 'rafiq://medications',
  },
  slots: [
    { slot: 'home', order: 40, load: () => import('./components/HomeDoses') },
    { slot: 'dependent', order: 30, load: () => import('./components/DependentMedications') },
  ],
  live: { 'medication.updated': ['/medications'], 'order.updated': ['/orders'] },
  start: keepReminders,
  signOut: remindersSettled,
};
