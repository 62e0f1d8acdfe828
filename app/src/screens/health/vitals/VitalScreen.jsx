import { leftToRight } from '@rafiq/rules/common/input';
import { formatValue, VITAL_KINDS } from '@rafiq/rules/vitals/kinds';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useApiList } from '../../../api/queries';
import Button from '../../../components/common/Button';
import ListScreen from '../../../components/common/ListScreen';
import ReadOnlyNotice from '../../../components/common/ReadOnlyNotice';
import Row from '../../../components/common/Row';
import Section from '../../../components/common/Section';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import { asRulesReading } from '../../../services/healthRecord/unsent';
import { colors, radius, space } from '../../../styles/tokens';
import { summaryOf } from '../chart/series';
import { useRecord, useUnits } from '../shared/useRecord';
import { VITAL_ICONS } from '../shared/vitals';
import HealthScreen from './HealthScreen';
import RangePicker from './RangePicker';
import ReadingRow from './ReadingRow';
import SensorCard from './SensorCard';
import { pressureRow } from './TwinCard';
import { useVitals } from './useVitals';
import VitalCard from './VitalCard';

const Figures = ({ vital: { kind, series } }) => {
  const { t } = useText();
  const unit = useUnits()(kind);
  if (!series.items.length) return null;
  return (
    <Stack row wrap justify="space-around" style={styles.figures}>
      {Object.entries(summaryOf(series)).map(([name, values]) => (
        <Stack key={name} gap={0} accessible>
          <Text variant="caption" center>
            {t(`health.${name}`)}
          </Text>
          <Text variant="row" center>
            {leftToRight(formatValue(values, unit))}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
};

const Overview = ({ kind, record }) => {
  const { t } = useText();
  const { twin, age } = record;
  const vital = useVitals(record).find(each => each.kind === kind);
  if (!vital?.latest) return null;
  const pressure = kind === 'bp' && pressureRow(twin, t);
  return (
    <>
      <RangePicker />
      <VitalCard vital={vital} age={age} height={200}>
        <Figures vital={vital} />
      </VitalCard>
      {kind === 'glucose' && <SensorCard twin={twin} />}
      {pressure && <Row {...pressure} />}
      <Section title={t('health.allReadings')} />
    </>
  );
};

const Detail = ({ kind }) => {
  const { t } = useText();
  const { member } = useFamily();
  const record = useRecord(member);
  const { readings, deleted, subject } = record;
  const query = useApiList('/vitals', { memberId: member.id, kind });
  const items = useMemo(() => {
    const stored = query.items?.filter(({ id }) => !deleted.includes(id)).map(asRulesReading) ?? [];
    const waiting = readings.filter(
      reading => reading.kind === kind && !stored.some(({ id }) => id === reading.id),
    );
    return [...waiting, ...stored].sort((a, b) => b.at - a.at);
  }, [query.items, readings, deleted, kind]);

  return (
    <ListScreen
      title={t(`twin.vitals.${kind}`)}
      switcher
      query={query}
      items={items}
      renderItem={reading => (
        <ReadingRow reading={reading} subject={subject} readOnly={member.readOnly} />
      )}
      empty={{
        icon: VITAL_ICONS[kind],
        title: t('health.noReadings'),
        hint: t('health.noReadingsHint'),
      }}
      header={
        <>
          <ReadOnlyNotice member={member} />
          <Overview kind={kind} record={record} />
        </>
      }
      footer={
        !member.readOnly && (
          <Button
            icon="plus"
            title={t('health.add.title')}
            onPress={() => openLink(`rafiq://readings/new?kind=${kind}`)}
          />
        )
      }
    />
  );
};

const VitalScreen = ({ route: { params } }) =>
  VITAL_KINDS.includes(params.kind) ? <Detail kind={params.kind} /> : <HealthScreen />;

const styles = StyleSheet.create({
  figures: { padding: space.md, borderRadius: radius.row, backgroundColor: colors.inset },
});

export default VitalScreen;
