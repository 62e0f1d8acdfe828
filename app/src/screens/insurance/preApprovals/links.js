import { openLink } from '../../../navigation/links';

export const openPreApproval = ({ id }) => openLink(`rafiq://pre-approvals/${id}`);
export const openDesk = ({ id, memberId }) =>
  openLink(`rafiq://pre-approvals/${id}/desk?memberId=${memberId}`);
export const askForCall = ({ id }) =>
  openLink(`rafiq://callbacks/new?topic=pre_approval&recordId=${id}`);
