import { discardWrite, retryWrite, useWrites } from '../../api/writes';
import { useText } from '../../hooks/useText';
import { openLink } from '../../navigation/links';
import { confirm } from '../../services/confirm';
import { toast } from '../../services/toast';
import Button from './Button';
import Card from './Card';
import Notice from './Notice';
import Pill from './Pill';
import ProgressTrack from './ProgressTrack';
import Stack from './Stack';
import Text from './Text';

/** A queued write: not sent yet, or refused with the server's message and ways to mend it. */
const UnsentCard = ({ write, title, subtitle, children }) => {
  const { t, ago } = useText();
  const share = useWrites(({ progress }) => progress[write.id]);
  const { refusal, editLink } = write;

  async function discard() {
    const action = t('unsent.discard');
    const question = { title: t('unsent.discardAsk'), message: t('unsent.discardHint'), action };
    if (!(await confirm({ ...question, destructive: true }))) return;
    if (!(await discardWrite(write))) toast.info(t('unsent.onItsWay'));
  }
  const edit = () => openLink(editLink, { replaces: write.id });

  return (
    <Card strip={refusal ? 'refused' : 'waiting'}>
      <Stack row wrap justify="space-between" gap="xs">
        <Text variant="row">{title ?? t(`writes.${write.kind}`)}</Text>
        <Pill
          tone={refusal ? 'refused' : 'waiting'}
          icon={refusal ? 'alert-circle-outline' : 'cloud-upload-outline'}
          label={t(refusal ? 'unsent.notAccepted' : 'unsent.notSent')}
        />
      </Stack>
      <Text variant="small">{subtitle ?? ago(write.createdAt)}</Text>
      {children}
      {!refusal && share > 0 && share < 1 && (
        <ProgressTrack label={t('unsent.sending')} share={share} />
      )}
      {refusal && <Notice tone="error" message={refusal.message} />}
      <Stack row wrap gap="sm">
        {refusal && editLink && <Button small grow title={t('common.edit')} onPress={edit} />}
        {refusal && (
          <Button
            small
            grow
            kind="tinted"
            title={t('common.retry')}
            onPress={() => retryWrite(write)}
          />
        )}
        <Button small grow kind="dangerTinted" title={t('unsent.discard')} onPress={discard} />
      </Stack>
    </Card>
  );
};

export default UnsentCard;
