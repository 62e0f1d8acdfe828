import { MAX_RECEIPT_BYTES, MAX_RECEIPT_MEGABYTES, MAX_RECEIPTS } from '@rafiq/rules/claims/filing';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Button from '../../../../components/common/Button';
import Notice from '../../../../components/common/Notice';
import PermissionNotice from '../../../../components/common/PermissionNotice';
import Stack from '../../../../components/common/Stack';
import Text from '../../../../components/common/Text';
import Field from '../../../../components/form/Field';
import { useField } from '../../../../components/form/useField';
import { useText } from '../../../../hooks/useText';
import { dropKeptFile, keepFile } from '../../../../services/keptFiles';
import { pickDocuments, pickPhotos, takePhoto } from '../../../../services/pickers';
import Thumbnails from './Thumbnails';

const SOURCES = [
  { name: 'camera', icon: 'camera-outline', pick: takePhoto },
  { name: 'gallery', icon: 'image-multiple-outline', pick: pickPhotos },
  { name: 'pdf', icon: 'file-pdf-box', pick: pickDocuments },
];

/** Encrypts a picked file for the draft. Gives it, or the `fault` that keeps it out. */
async function keep(picked, held) {
  if (held.length >= MAX_RECEIPTS) return { fault: 'tooMany' };
  if (picked.size > MAX_RECEIPT_BYTES) return { fault: 'tooBig' };
  const { base64, sha256 } = await picked.read();
  if (held.some(file => file.sha256 === sha256)) return { fault: 'repeated' };
  const type = picked.type ?? 'application/octet-stream';
  return { file: { ...(await keepFile({ base64, name: picked.name, type })), sha256 } };
}

/** A form's `receipts`: photos and PDFs, kept encrypted on the phone from the moment they are picked. */
const ReceiptPicker = ({ form }) => {
  const { t } = useText();
  const { field, fieldState } = useField(form, 'receipts');
  const { isSubmitting } = useFormState({ control: form.control });
  const [faults, setFaults] = useState([]);
  const receipts = field.value;
  const room = MAX_RECEIPTS - receipts.length;
  const locked = isSubmitting || form.attaching;

  async function add(pick) {
    const { files, fault } = await pick(room);
    const found = fault ? [{ fault }] : [];
    form.setAttaching(true);
    try {
      for (const picked of files) {
        const held = form.getValues('receipts');
        const kept = await keep(picked, held);
        if (kept.fault) {
          found.push({ fault: kept.fault, name: picked.name });
          continue;
        }
        // Stored before it is shown, so that a file on the screen outlives the app.
        await form.save({ receipts: [...held, kept.file] });
        field.onChange([...held, kept.file]);
      }
    } finally {
      form.setAttaching(false);
      setFaults(found);
      await Promise.all(files.map(picked => picked.release()));
    }
  }

  async function remove(receipt) {
    const rest = receipts.filter(({ id }) => id !== receipt.id);
    setFaults([]);
    field.onChange(rest);
    await form.save({ receipts: rest });
    await dropKeptFile(receipt);
  }

  const limits = { limit: MAX_RECEIPTS, megabytes: MAX_RECEIPT_MEGABYTES };
  const messages = faults.map(({ fault, name }) => t(`receipts.${fault}`, { ...limits, name }));
  return (
    <Field error={fieldState.error?.message}>
      <Stack>
        {receipts.length > 0 && (
          <Thumbnails receipts={receipts} onRemove={locked ? undefined : remove} />
        )}
        <Stack row wrap gap="sm">
          {SOURCES.map(({ name, icon, pick }) => (
            <Button
              key={name}
              small
              kind="tinted"
              icon={icon}
              title={t(`receipts.${name}`)}
              disabled={locked || !room}
              onPress={() => add(pick)}
              style={styles.source}
            />
          ))}
        </Stack>
        <Text variant="small">{t('receipts.limits', { ...limits, added: receipts.length })}</Text>
        {faults[0]?.fault === 'cameraDenied' ? (
          <PermissionNotice message={messages[0]} />
        ) : (
          faults.length > 0 && <Notice tone="error" message={[...new Set(messages)].join('\n')} />
        )}
      </Stack>
    </Field>
  );
};

const styles = StyleSheet.create({
  source: { flexGrow: 1, gap: 6 },
});

export default ReceiptPicker;
