import { useLargeText } from '../../hooks/useLargeText';
import IconDisc from './IconDisc';

/** The disc before a line's words. It is decoration, so it gives its room to large text. */
const LeadingDisc = props => !useLargeText() && <IconDisc {...props} />;

export default LeadingDisc;
