import { field, joi } from '../common/schema.js';

export const QUEUE_MINUTES = 15;
export const URGENT_STATUSES = ['queued', 'connected', 'ended', 'failed'];

export const isLive = ({ status }) => status === 'queued' || status === 'connected';

export const urgentSchema = joi.object({
  id: field.id(),
  memberId: field.id().required(),
  reason: field.text(500).required(),
  alertId: field.id().description('The alert that prompted the call'),
});
