import { sentences } from './wording.js';

const PATHS = {
  newClaim: 'claims/new',
  careChat: 'care-chat',
  readings: 'readings/new',
  myData: 'my-data',
  callback: 'callbacks/new?topic=other',
};

/** Answers that need no record: the screens that each one opens. Its text has the same name. */
const SCREENS = {
  newClaim: ['newClaim', 'claims'],
  appeal: ['claims', 'callback'],
  cards: ['cards', 'callback'],
  bank: ['bank'],
  statements: ['statements'],
  history: ['policies'],
  dependents: ['dependents'],
  stranger: ['dependents', 'callback'],
  change: ['callback', 'support'],
  support: ['callback', 'support'],
  providers: ['providers', 'book'],
  book: ['book', 'providers'],
  appointments: ['appointments'],
  urgent: ['urgent'],
  medications: ['medications'],
  medical: ['urgent', 'book', 'careChat'],
  health: ['health', 'readings'],
  readings: ['readings', 'urgent'],
  devices: ['devices'],
  alerts: ['alerts'],
  goals: ['goals'],
  conditions: ['conditions'],
  journey: ['journey'],
  careChat: ['careChat'],
  forms: ['forms'],
  offers: ['offers'],
  reels: ['reels'],
  knowledge: ['knowledge'],
  profile: ['profile'],
  settings: ['settings'],
  notifications: ['notifications', 'settings'],
  security: ['security'],
  myData: ['myData'],
  greeting: [],
  thanks: [],
  unsure: ['callback', 'knowledge'],
};

function linkTo({ link, people }, screen) {
  const memberId = people.length === 1 && screen !== 'callback' ? people[0].id : undefined;
  return link(screen, PATHS[screen] ?? screen, { memberId });
}

const pointTo = (intent, screens) => talk => ({
  text: talk.say(`screens.${intent}`, { number: talk.config.emergencyNumber }),
  links: screens.map(screen => linkTo(talk, screen)),
});

function emergency(talk) {
  const { say, config, question } = talk;
  const number = config.emergencyNumber;
  return {
    text: sentences(
      say('emergency', { number }),
      question.concepts.has('selfHarm') && say('selfHarm'),
    ),
    links: [{ label: say('links.dial', { number }), url: `tel:${number}` }, linkTo(talk, 'urgent')],
  };
}

export default {
  ...Object.fromEntries(
    Object.entries(SCREENS).map(([intent, screens]) => [intent, pointTo(intent, screens)]),
  ),
  emergency,
};
