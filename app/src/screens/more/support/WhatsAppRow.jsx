import { leftToRight } from '@rafiq/rules/common/input';
import { formatPhone } from '@rafiq/rules/common/phone';
import { useState } from 'react';
import { Linking } from 'react-native';
import Notice from '../../../components/common/Notice';
import Row from '../../../components/common/Row';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openWhatsApp } from '../../../services/whatsApp';

/** The chat starts with `reference` and nothing else, as WhatsApp is outside the insurer's hands. */
const WhatsAppRow = ({ reference }) => {
  const { t } = useText();
  const { whatsappNumber } = useFamily().insurer;
  const [missing, setMissing] = useState(false);
  if (!whatsappNumber) return null;
  const text = t('support.greeting', { reference });
  const page = `https://wa.me/${whatsappNumber.slice(1)}?text=${encodeURIComponent(text)}`;
  return (
    <>
      <Row
        icon="whatsapp"
        tone="done"
        title={t('support.whatsApp')}
        subtitle={t('support.whatsAppHint')}
        onPress={async () => setMissing(!(await openWhatsApp(whatsappNumber, text)))}
      />
      {missing && (
        <Notice
          title={t('support.missing')}
          message={t('support.missingHint', { number: leftToRight(formatPhone(whatsappNumber)) })}
          action={{
            icon: 'open-in-new',
            title: t('support.inBrowser'),
            onPress: () => Linking.openURL(page),
          }}
        />
      )}
    </>
  );
};

export default WhatsAppRow;
