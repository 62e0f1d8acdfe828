import { MINUTE } from '@rafiq/rules/common/calendar';
import { isActive, isUsable } from '@rafiq/rules/preApprovals/state';
import { useNow } from '../../../api/clock';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Notice from '../../../components/common/Notice';
import ProgressTrack from '../../../components/common/ProgressTrack';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import Headline from '../../../components/records/Headline';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openDocument } from '../../../navigation/openDocument';
import { askAbout, openDesk } from './links';
import { NEEDS_A_CALL } from './looks';
import { useStanding } from './useStanding';

/** The deadline's clock, without the time that it stood still. */
const Countdown = ({ preApproval: { dueAt } }) => {
  const { t, within } = useText();
  const { preApprovalAnswerMinutes: minutes } = useFamily().insurer;
  const now = useNow();
  const left = Math.max(MINUTE, new Date(dueAt) - now);
  return (
    <ProgressTrack
      label={t('preApprovals.answerDue')}
      value={within(+now + left)}
      share={1 - left / (minutes * MINUTE)}
      tone="underway"
    />
  );
};

const StatusCard = ({ preApproval }) => {
  const { t, local } = useText();
  const { stage, tone, icon, label, line } = useStanding(preApproval);
  const { id, reference, infoRequest, cancellation, coverStatus } = preApproval;
  const next = stage === 'waiting' && infoRequest.from === 'member' ? 'yourTurn' : stage;
  const openLetter = () =>
    openDocument({
      title: t('preApprovals.letter'),
      path: `/pre-approvals/${id}/letter`,
      fileName: `${reference}.pdf`,
    });
  return (
    <Card strip={tone} aria-live="polite">
      <Headline icon={icon} tone={tone}>
        <Text variant="section" color={tone} heading>
          {label}
        </Text>
        <Text variant="strong">{line}</Text>
      </Headline>
      {stage === 'pending' && <Countdown preApproval={preApproval} />}
      <Text color="label">
        {cancellation
          ? `${local(cancellation, 'text')} ${local(cancellation, 'action')}`
          : t(`preApprovals.next.${next}`)}
      </Text>
      {isActive(stage) && coverStatus === 'suspended' && (
        <Notice tone="warning" message={t('preApprovals.suspended')} />
      )}
      {isUsable(stage) && (
        <Stack row wrap gap="sm">
          <Button
            small
            grow
            icon="qrcode"
            title={t('preApprovals.showAtDesk')}
            onPress={() => openDesk(preApproval)}
          />
          <Button
            small
            grow
            kind="tinted"
            icon="file-pdf-box"
            title={t('preApprovals.letter')}
            onPress={openLetter}
          />
        </Stack>
      )}
      {NEEDS_A_CALL.includes(stage) && <Button {...askAbout(t, preApproval)} />}
    </Card>
  );
};

export default StatusCard;
