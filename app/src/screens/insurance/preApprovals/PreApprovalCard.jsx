import { leftToRight } from '@rafiq/rules/common/input';
import { isUsable } from '@rafiq/rules/preApprovals/state';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Icon from '../../../components/common/Icon';
import Pill from '../../../components/common/Pill';
import Press from '../../../components/common/Press';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import Headline from '../../../components/records/Headline';
import { useText } from '../../../hooks/useText';
import { askAbout, openDesk, openPreApproval } from './links';
import { useStanding } from './useStanding';

const PreApprovalCard = ({ preApproval }) => {
  const { t, local, list } = useText();
  const { stage, tone, icon, label, line } = useStanding(preApproval);
  const services = preApproval.lines.map(one => local(one, 'service'));
  return (
    <Card strip={tone}>
      <Press onPress={() => openPreApproval(preApproval)}>
        <Stack>
          <Headline icon={icon} tone={tone} trailing={<Icon name="chevron-right" color="muted" />}>
            <Text variant="row" numberOfLines={3}>
              {list(services)}
            </Text>
            <Text variant="small">{local(preApproval, 'providerName')}</Text>
            <Text variant="small" color="muted">
              {leftToRight(preApproval.reference)}
            </Text>
          </Headline>
          <Stack row wrap justify="space-between" gap="xs">
            <Pill tone={tone} label={label} />
            <Text variant="label">{line}</Text>
          </Stack>
        </Stack>
      </Press>
      {isUsable(stage) && (
        <Button
          small
          kind="tinted"
          icon="qrcode"
          title={t('preApprovals.showAtDesk')}
          onPress={() => openDesk(preApproval)}
        />
      )}
      {stage === 'overdue' && <Button small kind="tinted" {...askAbout(t, preApproval)} />}
    </Card>
  );
};

export default PreApprovalCard;
