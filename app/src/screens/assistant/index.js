import chatTexts from '../../components/chat/texts';
import texts from './texts';

export default {
  texts: [texts, chatTexts],
  screens: { Assistant: { path: 'assistant', load: () => import('./AssistantScreen') } },
  menu: {
    group: 'help',
    order: 20,
    icon: 'creation',
    title: 'assistant.title',
    hint: 'assistant.hint',
    link: 'rafiq://assistant',
  },
  slots: { slot: 'overTabs', order: 10, load: () => import('./CompanionButton') },
  live: { 'chat.message': ['/threads'] },
  offline: ({ member, load }) => load('/threads', { memberId: member.id }),
};
