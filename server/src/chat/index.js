import { events, routes } from './routes.js';

const texts = {
  notifications: {
    careMessage: {
      title: { en: 'A message from your care team', ar: 'رسالة من فريق الرعاية' },
      body: { en: 'Open the chat to read it.', ar: 'افتح المحادثة لقراءتها.' },
    },
  },
};

async function home({ db, member }) {
  const thread = await db
    .selectFrom('threads')
    .select('unread')
    .where('memberId', '=', member.id)
    .where('kind', '=', 'care')
    .executeTakeFirst();
  return { unreadCareMessages: thread?.unread ?? 0 };
}

async function seed({ family, staff, principal, daysAgo }) {
  const { items } = await family.get('/threads');
  const thread = items.find(({ kind }) => kind === 'care');
  const write = body =>
    staff.post('/staff/care-chat/messages', {
      memberId: principal.id,
      senderName: 'Nurse Huda (invented)',
      body,
    });
  await daysAgo(4, () =>
    write('أهلًا خالد، أنا هدى من فريق الرعاية. اكتب لي هنا بالعربية أو الإنجليزية.'),
  );
  await daysAgo(3.9, () =>
    family.post(`/threads/${thread.id}/messages`, {
      body: 'Thank you. Which arm should I measure on?',
    }),
  );
  await family.post(`/threads/${thread.id}/read`);
  await daysAgo(3.8, () => write('Try both once, then keep to the arm that reads higher.'));
}

export default { routes, events, texts: [texts], home, demo: { order: 61, seed } };
