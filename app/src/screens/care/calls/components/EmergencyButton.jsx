import Button from '../../../../components/common/Button';
import { useEmergencyCall } from '../../../../components/records/useEmergencyCall';

const EmergencyButton = props => <Button kind="dangerTinted" {...useEmergencyCall()} {...props} />;

export default EmergencyButton;
