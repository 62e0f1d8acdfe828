import { MAX_RECEIPT_BYTES, MAX_RECEIPT_MEGABYTES, MAX_RECEIPTS } from '@rafiq/rules/claims/filing';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Button from '../../../../components/common/Button';
import Notice from '../../../../components/common/Notice';
import PermissionNotice from '../../../../components/common/PermissionNotice';
import Stack from '../../../../components/common/Stack';
import Text from '../../../../components/common/Text';
import ControlField from '../../../../components/form/ControlField';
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

const Picker = ({ value: receipts, onChange, current, locked }) => {
  const { t } = useText();
  const [faults, setFaults] = useState([]);
  const room = MAX_RECEIPTS - receipts.length;

  async function add(pick) {
    const { files, fault } = await pick(room);
    const found = fault ? [{ fault }] : [];
    try {
      for (const picked of files) {
        const kept = await keep(picked, current());
        if (kept.file) onChange([...current(), kept.file]);
        else found.push({ fault: kept.fault, name: picked.name });
      }
    } finally {
      setFaults(found);
      await Promise.all(files.map(picked => picked.release()));
    }
  }

  function remove(receipt) {
    setFaults([]);
    onChange(receipts.filter(({ id }) => id !== receipt.id));
    dropKeptFile(receipt);
  }

  const limits = { limit: MAX_RECEIPTS, megabytes: MAX_RECEIPT_MEGABYTES };
  const messages = faults.map(({ fault, name }) => t(`receipts.${fault}`, { ...limits, name }));
  return (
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
  );
};

/** A form's `receipts`: photos and PDFs, kept encrypted on the phone from the moment they are picked. */
const ReceiptPicker = ({ form }) => {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <ControlField
      as={Picker}
      form={form}
      name="receipts"
      current={() => form.getValues('receipts')}
      locked={isSubmitting}
    />
  );
};

const styles = StyleSheet.create({
  source: { flexGrow: 1, gap: 6 },
});

export default ReceiptPicker;
