import { baseUnit } from '@rafiq/rules/vitals/kinds';
import { useMemo } from 'react';
import { useApi } from '../../../api/queries';
import { useWrites } from '../../../api/writes';
import { useFamily } from '../../../hooks/useFamily';
import { subjectOf, twinParams } from '../../../services/healthRecord';
import { withUnsent } from '../../../services/healthRecord/unsent';

/** A member's health record: the server's `twin`, and `alerts` and `readings` with what is unsent. */
export function useRecord(member) {
  const { today } = useFamily();
  const query = useApi('/twin', twinParams(member.id));
  const writes = useWrites(state => state.writes);
  const twin = query.data;
  const record = useMemo(() => {
    const subject = subjectOf(member, today, twin);
    return { ...withUnsent(subject, writes), ...subject, subject };
  }, [member, today, twin, writes]);
  return { ...record, query };
}

/** Gives a vital's unit: the one chosen in Settings, or else that of its latest reading. */
export function useUnits() {
  const { me, member } = useFamily();
  const { data: twin } = useApi('/twin', twinParams(member.id));
  return kind =>
    me.preferences.units?.[kind] ??
    twin?.vitals.find(vital => vital.kind === kind).latest?.enteredUnit ??
    (kind === 'glucose' ? 'mg/dL' : baseUnit(kind));
}
