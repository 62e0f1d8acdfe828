import { askForCall } from '../../../components/records/askForCall';
import { openLink } from '../../../navigation/links';

export const openPreApproval = ({ id }) => openLink(`rafiq://pre-approvals/${id}`);
export const openDesk = ({ id, memberId }) =>
  openLink(`rafiq://pre-approvals/${id}/desk?memberId=${memberId}`);
export const askAbout = (t, { id }) => askForCall(t, { topic: 'pre_approval', recordId: id });
