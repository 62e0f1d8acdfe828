import { ALERT_CAUSES } from '@rafiq/rules/vitals/alerts';
import { useState } from 'react';
import Button from '../../../components/common/Button';
import Chips from '../../../components/common/Chips';
import Notice from '../../../components/common/Notice';
import Sheet from '../../../components/common/Sheet';
import Text from '../../../components/common/Text';
import Field from '../../../components/form/Field';
import { useText } from '../../../hooks/useText';
import { acknowledgeAlert } from '../../../services/healthRecord';

const AcknowledgeSheet = ({ alert, onClose }) => {
  const { t } = useText();
  const [cause, setCause] = useState(alert.cause);
  const options = [
    { value: null, label: t('alerts.noCause') },
    ...ALERT_CAUSES.map(value => ({ value, label: t(`twin.causes.${value}`) })),
  ];
  async function save() {
    await acknowledgeAlert(alert, cause);
    onClose();
  }
  return (
    <Sheet title={t('alerts.acknowledge')} onClose={onClose}>
      {Boolean(alert.escalatesAt) && <Text>{t('alerts.stopsEscalation')}</Text>}
      <Field label={t('alerts.cause')}>
        <Chips label={t('alerts.cause')} options={options} value={cause} onChange={setCause} />
      </Field>
      {cause === 'wrong_reading' && <Notice message={t('alerts.wrongReadingHint')} />}
      <Button title={t('alerts.confirm')} onPress={save} />
    </Sheet>
  );
};

export default AcknowledgeSheet;
