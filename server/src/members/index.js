import { cardsOf } from './cards.js';
import routes from './routes.js';

const texts = {
  errors: {
    memberUnknown: {
      en: 'No member has this id or membership number.',
      ar: 'لا يوجد عضو بهذا المعرّف أو رقم العضوية.',
    },
  },
};

export default {
  routes,
  texts: [texts],
  home: async ctx => ({ card: (await cardsOf(ctx, [ctx.member.id]))[0] }),
};
