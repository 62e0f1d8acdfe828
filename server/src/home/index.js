import { field, joi } from '@rafiq/rules/common/schema';
import { ofMember } from '../core/access.js';

const route = {
  method: 'GET',
  url: '/home',
  summary: 'All that the Home screen shows for one member',
  access: ofMember(),
  query: joi.object({ memberId: field.id() }),
  handler: async ctx =>
    Object.assign({}, ...(await Promise.all(ctx.features.map(feature => feature.home?.(ctx))))),
};

export default { routes: [route] };
