import { leftToRight } from '@rafiq/rules/common/input';
import { isUsable } from '@rafiq/rules/preApprovals/state';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Icon from '../../../components/common/Icon';
import IconDisc from '../../../components/common/IconDisc';
import Pill from '../../../components/common/Pill';
import Press from '../../../components/common/Press';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useText } from '../../../hooks/useText';
import { askForCall, openDesk, openPreApproval } from './links';
import { useStanding } from './useStanding';

const PreApprovalCard = ({ preApproval }) => {
  const { t, local } = useText();
  const { stage, tone, icon, label, line } = useStanding(preApproval);
  const services = preApproval.lines.map(one => local(one, 'service'));
  return (
    <Card strip={tone}>
      <Press onPress={() => openPreApproval(preApproval)}>
        <Stack>
          <Stack row>
            <IconDisc square size={54} icon={icon} tone={tone} />
            <Stack grow gap={2}>
              <Text variant="row" numberOfLines={2}>
                {services.join(t('preApprovals.comma'))}
              </Text>
              <Text variant="small">{local(preApproval, 'providerName')}</Text>
              <Text variant="small" color="muted">
                {leftToRight(preApproval.reference)}
              </Text>
            </Stack>
            <Icon name="chevron-right" color="muted" />
          </Stack>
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
      {stage === 'overdue' && (
        <Button
          small
          kind="tinted"
          icon="phone-outline"
          title={t('preApprovals.callMe')}
          onPress={() => askForCall(preApproval)}
        />
      )}
    </Card>
  );
};

export default PreApprovalCard;
