import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { get } from '../../../api/client';
import { useWrites } from '../../../api/writes';
import { useFamily } from '../../../hooks/useFamily';
import { subjectOf, twinParams } from '../../../services/healthRecord';
import { withUnsent } from '../../../services/healthRecord/unsent';

const dataOf = results => results.map(result => result.data);

/** Everyone's recent alerts, those raised on this phone included. */
export function useFamilyAlerts() {
  const { members, today } = useFamily();
  const writes = useWrites(state => state.writes);
  const twins = useQueries({
    queries: members.map(({ id }) => ({
      queryKey: ['/twin', twinParams(id)],
      queryFn: () => get('/twin', twinParams(id)),
    })),
    combine: dataOf,
  });
  return useMemo(
    () =>
      members.flatMap(
        (member, index) => withUnsent(subjectOf(member, today, twins[index]), writes).alerts,
      ),
    [members, today, twins, writes],
  );
}
