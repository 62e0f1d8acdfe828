import { DAY } from '@rafiq/rules/common/calendar';
import { now } from '../../../api/clock';
import { worstFirst } from '../../../services/healthRecord/unsent';

const RECENT = 7 * DAY;

export const isRecent = ({ createdAt, lastAt }) =>
  now() - Math.max(Date.parse(createdAt), Date.parse(lastAt)) <= RECENT;

/** The last week's alerts that nobody has acknowledged, worst first. */
export const openAlerts = alerts =>
  alerts.filter(alert => !alert.acknowledged && isRecent(alert)).sort(worstFirst);
