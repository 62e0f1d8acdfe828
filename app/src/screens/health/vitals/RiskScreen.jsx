import { daysBetween } from '@rafiq/rules/common/calendar';
import { describeFactor } from '@rafiq/rules/vitals/describe';
import Svg, { Path } from 'react-native-svg';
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
const HEIGHT = 72;

/** Each score stands until the next, so a step is as wide as it lasted. */
const History = ({ history }) => {
  const { t, date } = useText();
  const top = Math.max(25, ...history.map(({ score }) => score));
  const x = day => daysBetween(history[0].date, day.date);
  const y = day => (1 - day.score / top) * HEIGHT;
  const days = x(history[history.length - 1]) + 1;
  const steps = `M0,${y(history[0])}${history.map(day => `H${x(day)}V${y(day)}`).join('')}H${days}`;
  const ends = [history[0], history[history.length - 1]].map(day =>
    t('risk.on', { score: day.score, date: date(day.date, 'dayMonth') }),
  );
  return (
    <Card title={t('risk.history')} icon="chart-timeline-variant">
      <LeftToRight accessible role="img" aria-label={ends.join(t('health.listComma'))}>
        <Svg
          width="100%"
          height={HEIGHT + 4}
          viewBox={`0 -2 ${days} ${HEIGHT + 4}`}
          preserveAspectRatio="none"
        >
          <Path d={`${steps}V${HEIGHT}H0Z`} fill={colors.primaryTint} />
          <Path
            d={steps}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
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

export default RiskScreen;
