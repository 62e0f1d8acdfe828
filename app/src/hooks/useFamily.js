import { dateIn } from '@rafiq/rules/common/calendar';
import { isReadOnly } from '@rafiq/rules/members/cover';
import { useMemo } from 'react';
import { now } from '../api/clock';
import { useApi } from '../api/queries';
import { useSession } from '../api/session';

/**
 * The user (`me`), their `members`, the `member` that the switcher shows, the `insurer`'s settings
 * and its `today`. Signed-in screens are drawn only once these are known.
 */
export function useFamily() {
  const { data: me } = useApi('/me', {}, { staleTime: 5 * 60_000 });
  const memberId = useSession(state => state.memberId);
  const today = me && dateIn(now(), me.insurer.timeZone);
  return useMemo(() => {
    const members = me?.members.map(one => ({ ...one, readOnly: isReadOnly(one, today) })) ?? [];
    const memberOf = id => members.find(one => one.id === id);
    const member = memberOf(memberId) ?? members[0];
    return { me, members, member, memberOf, insurer: me?.insurer, today };
  }, [me, memberId, today]);
}
