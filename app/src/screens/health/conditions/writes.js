import { submit } from '../../../api/writes';

const submitFor = (id, write) =>
  submit({ lane: `condition ${id}`, refresh: ['/conditions', '/twin'], ...write });

export const addCondition = (body, replaces) =>
  submitFor(body.id, {
    kind: 'condition',
    path: '/conditions',
    body,
    replaces,
    editLink: `rafiq://conditions/new?memberId=${body.memberId}`,
  });

export const setConditionStatus = ({ id }, status) =>
  submitFor(id, {
    kind: 'conditionStatus',
    path: `/conditions/${id}/${status === 'resolved' ? 'resolve' : 'reopen'}`,
    change: { id, status },
  });
