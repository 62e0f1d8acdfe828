import { daysBetween } from '@rafiq/rules/common/calendar';
import { describeFactor } from '@rafiq/rules/vitals/describe';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/common/Card';
import HeroCard from '../../../components/common/HeroCard';
import Notice from '../../../components/common/Notice';
import ProgressTrack from '../../../components/common/ProgressTrack';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import { colors } from '../../../styles/tokens';
import LeftToRight from '../chart/LeftToRight';
import { useRecord } from '../shared/useRecord';
import RiskRing from './RiskRing';

const FACTOR_TONES = { age: 'neutral', condition: 'primary', alert: 'waiting' };
const BAR_HEIGHT = 72;

/** Each score stands until the next, so a step is as wide as it lasted. */
const History = ({ history }) => {
  const { t, date } = useText();
  const top = Math.max(25, ...history.map(({ score }) => score));
  const ends = [history[0], history[history.length - 1]].map(day =>
    t('risk.on', { score: day.score, date: date(day.date, 'dayMonth') }),
  );
  return (
    <Card title={t('risk.history')} icon="chart-timeline-variant">
      <LeftToRight accessible role="img" aria-label={ends.join(t('health.listComma'))}>
        <Stack row gap={0} align="flex-end" style={styles.bars}>
          {history.map((day, index) => (
            <View
              key={day.date}
              style={[
                styles.bar,
                { flex: daysBetween(day.date, history[index + 1]?.date ?? day.date) || 1 },
                { height: 2 + (day.score / top) * BAR_HEIGHT },
              ]}
            />
          ))}
        </Stack>
        <Stack row wrap justify="space-between">
          {ends.map(end => (
            <Text key={end} variant="caption" color="muted">
              {end}
            </Text>
          ))}
        </Stack>
      </LeftToRight>
    </Card>
  );
};

const RiskScreen = () => {
  const { t, language } = useText();
  const { member } = useFamily();
  const { query } = useRecord(member);
  return (
    <Screen title={t('risk.title')} switcher query={query}>
      {({ risk }) => (
        <>
          <HeroCard>
            <RiskRing twin={query.data} />
          </HeroCard>
          <Card title={t('risk.factors')} icon="sigma">
            {!risk.breakdown.length && <Text>{t('risk.noFactors')}</Text>}
            {risk.breakdown.map((factor, index) => (
              <ProgressTrack
                key={index}
                label={describeFactor(factor, t, language)}
                value={t('risk.points', { count: factor.points })}
                share={factor.points / risk.score}
                tone={FACTOR_TONES[factor.type]}
              />
            ))}
          </Card>
          {risk.history.length > 1 && <History history={risk.history} />}
          <Notice title={t('twin.risk.disclaimer')} message={t('risk.about')} />
          <Row
            icon="clipboard-pulse-outline"
            title={t('conditions.title')}
            subtitle={t('risk.keepConditions')}
            onPress={() => openLink('rafiq://conditions')}
          />
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  bars: { marginBottom: 4 },
  bar: { borderTopWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryTint },
});

export default RiskScreen;
