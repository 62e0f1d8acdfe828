import { dateIn } from '@rafiq/rules/common/calendar';
import { isReadOnly } from '@rafiq/rules/members/cover';
import { createContext, createElement, use, useMemo } from 'react';
import { useNow } from '../api/clock';
import { useSession } from '../api/session';

const Family = createContext();

/** Works the family out once, from the answer of `GET /me`, for all signed-in screens. */
export function FamilyProvider({ me, children }) {
  const memberId = useSession(state => state.memberId);
  const today = dateIn(useNow(), me.insurer.timeZone);
  const value = useMemo(() => {
    const members = me.members.map(one => ({ ...one, readOnly: isReadOnly(one, today) }));
    const memberOf = id => members.find(one => one.id === id);
    const member = memberOf(memberId) ?? members[0];
    return { me, members, member, memberOf, insurer: me.insurer, today };
  }, [me, memberId, today]);
  return createElement(Family, { value }, children);
}

/**
 * The user (`me`), their `members`, the `member` that the switcher shows, the `insurer`'s settings
 * and its `today`.
 */
export const useFamily = () => use(Family);
