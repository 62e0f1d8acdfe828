import { create } from 'zustand';

/** Who is signed in, their vault, and the family member that the person switcher shows. */
export const useSession = create(() => ({
  ready: false,
  userId: null,
  vault: null,
  memberId: null,
  expired: false,
  codeEntered: false,
}));

export const currentVault = () => useSession.getState().vault;
export const switchMember = memberId => useSession.setState({ memberId });
