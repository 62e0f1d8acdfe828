import { refresh } from '../../../api/queries';
import { onSocket } from '../../../api/socket';
import { messagesPath } from '../../../components/chat/useConversation';
import texts from './texts';

async function offline({ member, load, loadList }) {
  const params = { memberId: member.id };
  const { items } = await load('/threads', params);
  await Promise.all([
    load('/programs', params),
    loadList('/interventions', params),
    loadList(messagesPath(items.find(({ kind }) => kind === 'care'))),
  ]);
}

export default {
  texts,
  screens: {
    Journey: { path: 'journey', load: () => import('./JourneyScreen') },
    CareChat: { path: 'care-chat', load: () => import('./CareChatScreen') },
  },
  menu: [
    {
      group: 'myCare',
      order: 20,
      icon: 'map-marker-path',
      title: 'journey.title',
      hint: 'journey.hint',
      link: 'rafiq://journey',
    },
    {
      group: 'myCare',
      order: 25,
      icon: 'message-text-outline',
      title: 'journey.chat',
      hint: 'journey.chatHint',
      link: 'rafiq://care-chat',
    },
  ],
  slots: { slot: 'home', order: 30, load: () => import('./HomeTasks') },
  live: { 'journey.updated': ['/programs', '/interventions', '/home'] },
  start: () =>
    onSocket('chat.message', ({ senderRole }) => senderRole === 'care' && refresh(['/home'])),
  offline,
};
