import { field } from '@rafiq/rules/common/schema';
import { coverOn, currentCover } from '@rafiq/rules/members/cover';
import { ofMember } from '../core/access.js';
import { listQuery, wholeList } from '../core/page.js';
import { coversOf } from '../members/queries.js';
import { remainingCover } from './queries.js';

const route = {
  method: 'GET',
  url: '/benefits',
  summary:
    'A member’s Table of Benefits with what is used and pending: the current period’s, or that of a date',
  access: ofMember(),
  query: listQuery({ memberId: field.id(), date: field.date() }),
  async handler({ db, member, query, today }) {
    const covers = await coversOf(db, [member.id]);
    const cover = query.date ? coverOn(covers, query.date) : currentCover(covers, today);
    return wholeList(cover ? await remainingCover(db, cover) : [], query);
  },
};

export default { routes: [route] };
