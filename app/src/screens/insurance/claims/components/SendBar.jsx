import { useFormState } from 'react-hook-form';
import { useWrites } from '../../../../api/writes';
import ProgressTrack from '../../../../components/common/ProgressTrack';
import Text from '../../../../components/common/Text';
import SubmitButton from '../../../../components/form/SubmitButton';
import { useText } from '../../../../hooks/useText';

/** A draft form's footer: the upload's progress, the fields to mend by their `labels`, and the button. */
const SendBar = ({ form, labels = {}, ...button }) => {
  const { t, list, percent } = useText();
  const { errors } = useFormState({ control: form.control });
  const share = useWrites(
    ({ writes, progress }) => progress[writes.find(({ draft }) => draft === form.key)?.id],
  );
  const faulty = Object.keys(labels).filter(name => errors[name]);
  return (
    <>
      {share !== undefined && (
        <ProgressTrack
          label={t(share < 1 ? 'receipts.uploading' : 'receipts.checking')}
          value={percent(Math.round(share * 100))}
          share={share}
        />
      )}
      {faulty.length > 0 && (
        <Text variant="label" color="error">
          {t('filing.mend', { fields: list(faulty.map(name => labels[name])) })}
        </Text>
      )}
      <SubmitButton form={form} icon="send" disabled={form.attaching} {...button} />
    </>
  );
};

export default SendBar;
