import { useState } from 'react';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Notice from '../../../components/common/Notice';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import Segmented from '../../../components/common/Segmented';
import Text from '../../../components/common/Text';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { shareDocument } from '../../../services/documents';

const PART_ICONS = {
  cover: 'card-account-details-outline',
  claims: 'receipt-text-outline',
  conditions: 'stethoscope',
  readings: 'heart-pulse',
};
const READING_DAYS = { quarter: 90, year: 365, all: undefined };

const MyDataScreen = () => {
  const { t, local } = useText();
  const { member, today } = useFamily();
  const [period, setPeriod] = useState('quarter');
  const download = () =>
    shareDocument({
      path: '/fhir/export',
      params: { memberId: member.id, readingDays: READING_DAYS[period] },
      fileName: `rafiq-${today}.json`,
      type: 'application/json',
    });
  return (
    <Screen
      title={t('myData.title')}
      switcher
      footer={<Button icon="tray-arrow-down" title={t('myData.download')} onPress={download} />}
    >
      <Card title={t('myData.contents', { name: local(member, 'fullName') })}>
        {Object.entries(PART_ICONS).map(([part, icon]) => (
          <Row key={part} bare icon={icon} title={t(`myData.parts.${part}`)} />
        ))}
        <Text variant="small">{t('myData.format')}</Text>
      </Card>
      <Card title={t('myData.period')}>
        <Segmented
          label={t('myData.period')}
          options={Object.keys(READING_DAYS).map(value => ({
            value,
            label: t(`myData.periods.${value}`),
          }))}
          value={period}
          onChange={setPeriod}
        />
      </Card>
      <Notice icon="lock-open-outline" message={t('myData.private')} />
    </Screen>
  );
};

export default MyDataScreen;
