import { StyleSheet } from 'react-native';
import Card from '../../../components/common/Card';
import Empty from '../../../components/common/Empty';
import Pairs from '../../../components/common/Pairs';
import Pill from '../../../components/common/Pill';
import ProgressTrack from '../../../components/common/ProgressTrack';
import Section from '../../../components/common/Section';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { askForCall } from '../../../components/records/askForCall';
import { useText } from '../../../hooks/useText';
import { colors, space } from '../../../styles/tokens';

const Benefit = ({ benefit, style }) => {
  const { t, money, local, percent } = useText();
  const { limitAmount, used, remaining, currency, copayPct } = benefit;
  const copay = copayPct ? percent(copayPct) : t('benefitTable.noCopay');
  return (
    <Stack gap="sm" style={style}>
      {used > 0 ? (
        <ProgressTrack
          label={local(benefit)}
          value={t('benefitTable.left', { amount: money(remaining, currency) })}
          share={used / limitAmount}
          tone={remaining ? 'primary' : 'refused'}
        />
      ) : (
        <Text variant="strong">{local(benefit)}</Text>
      )}
      <Pairs
        items={[
          { label: t('benefitTable.limit'), value: money(limitAmount, currency) },
          { label: t('benefitTable.copay'), value: copay },
        ]}
      />
      {benefit.needsPreApproval && (
        <Pill
          tone="waiting"
          icon="clipboard-check-outline"
          label={t('benefitTable.needsApproval')}
        />
      )}
    </Stack>
  );
};

const BenefitTable = ({ benefits }) => {
  const { t, local } = useText();
  if (!benefits.length) {
    return (
      <Empty
        icon="format-list-checks"
        title={t('benefitTable.none')}
        hint={t('benefitTable.noneHint')}
        action={askForCall(t, { topic: 'cover' })}
      />
    );
  }
  const groups = [...new Set(benefits.map(({ category }) => category))].map(category =>
    benefits.filter(benefit => benefit.category === category),
  );
  return (
    <>
      <Text variant="small">{t('benefitTable.about')}</Text>
      {groups.map(group => (
        <Section key={group[0].category} title={local(group[0], 'category')}>
          <Card>
            {group.map((benefit, index) => (
              <Benefit key={benefit.id} benefit={benefit} style={index > 0 && styles.ruled} />
            ))}
          </Card>
        </Section>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  ruled: { borderTopWidth: 1, borderColor: colors.border, paddingTop: space.md },
});

export default BenefitTable;
