/** What a member can choose on the form. */
export const SUPPORT_TOPICS = ['claim', 'pre_approval', 'cover', 'bank', 'appointment', 'other'];
/** These go to the care team, at any hour and ahead of everything else. */
const CARE_TOPICS = ['alert', 'urgent_call'];
export const TOPICS = [...SUPPORT_TOPICS, ...CARE_TOPICS];

export const teamOf = topic => (CARE_TOPICS.includes(topic) ? 'care' : 'support');
