import { isUsable } from '@rafiq/rules/preApprovals/state';
import Card from '../../../components/common/Card';
import Empty from '../../../components/common/Empty';
import Notice from '../../../components/common/Notice';
import Pill from '../../../components/common/Pill';
import QrCode from '../../../components/common/QrCode';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useBrightScreen } from '../../../hooks/useBrightScreen';
import { useText } from '../../../hooks/useText';
import Facts from './Facts';
import { usePreApproval } from './queries';
import { useStanding } from './useStanding';

const Pass = ({ preApproval }) => {
  const { t, local, percent } = useText();
  const { stage, tone, icon, label, line } = useStanding(preApproval);
  const { reference, lines, coverStatus } = preApproval;
  if (!isUsable(stage))
    return <Empty icon={icon} tone={tone} title={label} hint={t('preApprovals.notForDesk')} />;
  return (
    <>
      {coverStatus === 'suspended' && (
        <Notice tone="warning" message={t('preApprovals.suspended')} />
      )}
      <Card strip={tone}>
        <Stack align="center" gap="xs">
          <QrCode value={reference} label={t('preApprovals.code', { reference })} size={240} />
          <Text variant="figure" center selectable>
            {reference}
          </Text>
          <Text variant="strong" color={tone} center>
            {label} · {line}
          </Text>
        </Stack>
      </Card>
      <Card>
        <Facts preApproval={preApproval} />
      </Card>
      {lines
        .filter(({ leftQty }) => leftQty)
        .map(one => (
          <Row
            key={one.service}
            icon="check"
            tone="done"
            title={local(one, 'service')}
            subtitle={
              one.benefit && t('preApprovals.deskCopay', { percent: percent(one.benefit.copayPct) })
            }
          >
            <Pill tone="done" label={t('preApprovals.left', { left: one.leftQty })} />
          </Row>
        ))}
    </>
  );
};

/** What the clinic's desk needs, bright and from the phone's own copy. */
const DeskScreen = ({ route }) => {
  const { t } = useText();
  const query = usePreApproval(route.params.id);
  useBrightScreen();
  return (
    <Screen title={t('preApprovals.showAtDesk')} query={query}>
      {preApproval => <Pass preApproval={preApproval} />}
    </Screen>
  );
};

export default DeskScreen;
