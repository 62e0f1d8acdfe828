import { useUnsent } from '../../../api/writes';

export const profilePath = ({ id }) => `/members/${id}/profile`;

/** A member's `profile` as they last saved it, and that change while it is `unsent`. */
export function useProfile(member) {
  const unsent = useUnsent('profile')
    .filter(({ path }) => path === profilePath(member))
    .at(-1);
  return { unsent, profile: { ...member, ...(!unsent?.refusal && unsent?.body) } };
}
