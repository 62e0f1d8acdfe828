import { DAY } from '@rafiq/rules/common/calendar';
import { ALERT_KINDS } from '@rafiq/rules/vitals/alerts';
import { useMemo } from 'react';
import { useNow } from '../../../api/clock';
import Card from '../../../components/common/Card';
import HeroCard from '../../../components/common/HeroCard';
import Icon from '../../../components/common/Icon';
import Notice from '../../../components/common/Notice';
import ReadOnlyNotice from '../../../components/common/ReadOnlyNotice';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import { isPressing } from '../../../services/healthRecord';
import { lastDaysOf, withReadings } from '../chart/series';
import VitalChart from '../chart/VitalChart';
import { useRecord } from '../shared/useRecord';
import { SEVERITY_TONES, VITAL_ICONS } from '../shared/vitals';
import AlertPills from './AlertPills';
import UrgentActions from './UrgentActions';
import { useAlertWords } from './useAlertWords';

const UrgentHero = ({ alert, words }) => {
  const { t, ago } = useText();
  return (
    <HeroCard gradient="urgent">
      <Stack gap="xs" role="alert">
        <Stack row gap="sm">
          <Icon name="alert-octagon" color="white" />
          <Text variant="overline" color="white">
            {t('twin.severities.urgent')}
          </Text>
        </Stack>
        <Text variant="title" color="white" heading>
          {words.title}
        </Text>
        {alert.endedAt && (
          <Text color="white">{t('alerts.backInRange', { when: ago(alert.endedAt) })}</Text>
        )}
        <Text variant="strong" color="white">
          {words.action}
        </Text>
      </Stack>
      <UrgentActions alert={alert} onDark />
    </HeroCard>
  );
};

const Advice = ({ alert, words }) => {
  const { t } = useText();
  return (
    <Card strip={SEVERITY_TONES[alert.severity]}>
      <AlertPills alert={alert} />
      <Text variant="title" heading>
        {words.title}
      </Text>
      <Stack gap={2}>
        <Text variant="overline">{t('alerts.whatToDo')}</Text>
        <Text>{words.action}</Text>
      </Stack>
      {alert.severity === 'urgent' && <UrgentActions alert={alert} />}
    </Card>
  );
};

/** Who acts next, or what has been done. */
function useStatus(alert) {
  const { t, date, within } = useText();
  const now = useNow();
  const at = instant => ({ when: date(instant, 'dateTime') });
  if (alert.handledAt)
    return { tone: 'success', message: t('alerts.handled', at(alert.handledAt)) };
  if (alert.escalatedAt) return { message: t('alerts.escalated', at(alert.escalatedAt)) };
  if (alert.acknowledged) {
    const cause = alert.cause && t('alerts.causeGiven', { cause: t(`twin.causes.${alert.cause}`) });
    const done = t('alerts.acknowledgedAt', at(alert.acknowledgedAt));
    return { tone: 'success', message: cause ? `${done} ${cause}` : done };
  }
  if (!alert.escalatesAt) return null;
  if (alert.unsent)
    return { tone: 'warning', icon: 'cloud-off-outline', message: t('alerts.onlyHere') };
  const waiting = new Date(alert.escalatesAt) > now;
  return {
    icon: 'timer-outline',
    message: t('alerts.escalates', { when: waiting ? within(alert.escalatesAt) : t('time.now') }),
  };
}

/** The server's close-up, or without it the phone's own days with the unsent readings. */
function useChart({ kind, vital, lastAt }, served, { twin, readings }) {
  return useMemo(() => {
    const waiting = readings.filter(reading => reading.kind === vital);
    const kept = twin?.vitals.find(each => each.kind === vital).series;
    if (!kept || (served && !waiting.length)) return served;
    const days = Math.max(7, Math.ceil(ALERT_KINDS[kind].chartSpan / DAY));
    return withReadings(lastDaysOf(kept, days, Date.parse(lastAt)), waiting);
  }, [kind, vital, lastAt, served, twin, readings]);
}

const AlertDetail = ({ alert, chart, member }) => {
  const { t, date } = useText();
  const record = useRecord(member);
  const words = useAlertWords(alert);
  const status = useStatus(alert);
  const series = useChart(alert, chart, record);
  const { vital, facts } = alert;
  const opening = path => () => openLink(`rafiq://${path}memberId=${member.id}`);
  const Lead = isPressing(alert) ? UrgentHero : Advice;
  return (
    <>
      <Lead alert={alert} words={words} />
      {status && <Notice {...status} />}
      <Card title={t('alerts.whatWasSeen')} icon={VITAL_ICONS[vital]}>
        <Stack gap={2}>
          <Text variant="strong">{words.seen}</Text>
          <Text>{words.usual}</Text>
          <Text variant="small">{date(new Date(facts.at ?? alert.lastAt), 'dateTime')}</Text>
          {alert.endedAt && !facts.late && (
            <Text variant="small">
              {t('alerts.ended', { when: date(alert.endedAt, 'dateTime') })}
            </Text>
          )}
        </Stack>
        {series?.items.length > 0 && (
          <VitalChart
            kind={vital}
            series={series}
            usual={facts.usual}
            unit={words.unit}
            age={record.age}
          />
        )}
        <Text variant="label">{words.disclaimer}</Text>
      </Card>
      <ReadOnlyNotice member={member} />
      <Stack gap="sm">
        {!member.readOnly && (
          <Row
            icon="plus"
            title={t('alerts.measureAgain')}
            onPress={opening(`readings/new?kind=${vital}&`)}
          />
        )}
        <Row
          icon="phone-in-talk-outline"
          title={t('alerts.askCall')}
          subtitle={t('alerts.askCallHint')}
          onPress={opening(`callbacks/new?topic=alert&recordId=${alert.id}&`)}
        />
        <Row
          icon="chart-line"
          title={t('alerts.seeReadings')}
          subtitle={t('alerts.seeReadingsHint')}
          onPress={opening(`vitals/${vital}?`)}
        />
      </Stack>
    </>
  );
};

export default AlertDetail;
