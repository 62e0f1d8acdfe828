import { useApi } from '../../../api/queries';
import Sheet from '../../../components/common/Sheet';
import ControlField from '../../../components/form/ControlField';
import SubmitButton from '../../../components/form/SubmitButton';
import { useAppForm } from '../../../components/form/useAppForm';
import { useText } from '../../../hooks/useText';
import { toast } from '../../../services/toast';
import WindowPicker from './WindowPicker';
import { moveCallback } from './writes';

const MoveSheet = ({ callback, onClose }) => {
  const { t } = useText();
  const { items = [] } = useApi('/callbacks/slots').data ?? {};
  const later = items.find(({ start }) => start > callback.windowStart);
  const form = useAppForm({ defaultValues: { preferredAt: later?.start ?? null } });

  async function move({ preferredAt }) {
    toast.outcome(await moveCallback(callback.id, preferredAt), t('callbacks.step.moved'));
    onClose();
  }

  return (
    <Sheet title={t('callbacks.move')} onClose={onClose}>
      <ControlField as={WindowPicker} form={form} name="preferredAt" label={t('callbacks.when')} />
      <SubmitButton form={form} title={t('callbacks.confirmMove')} onSubmit={move} />
    </Sheet>
  );
};

export default MoveSheet;
