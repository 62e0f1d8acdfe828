import { useState } from 'react';
import { sendNow } from '../../../api/client';
import { refresh, useApi } from '../../../api/queries';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Loaded from '../../../components/common/Loaded';
import Sheet from '../../../components/common/Sheet';
import Text from '../../../components/common/Text';
import CodeForm from '../../../components/form/CodeForm';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import { toast } from '../../../services/toast';

const ByCode = ({ path, ending }) => {
  const { t } = useText();
  const [asking, setAsking] = useState(false);
  const send = () => sendNow(`${path}/code`).then(() => setAsking(true));
  async function confirm(code) {
    await sendNow(path, { code });
    await refresh(['/me']);
    toast.success(t('consent.recorded'));
  }
  return (
    <>
      <Text variant="small">{t('consent.how', { ending })}</Text>
      <Button icon="message-lock-outline" title={t('consent.send')} onPress={send} />
      {asking && (
        <Sheet title={t('consent.enter')} onClose={() => setAsking(false)}>
          <Text>{t('consent.sent', { ending })}</Text>
          <CodeForm action={t('consent.confirm')} onCode={confirm} onResend={send} />
        </Sheet>
      )}
    </>
  );
};

/** Says why an adult's records are read-only, and asks for their consent. */
const Consent = ({ member }) => {
  const { t, local } = useText();
  const path = `/members/${member.id}/consent`;
  return (
    <Card strip="waiting" icon="lock-outline" title={t('consent.title')}>
      <Text>{t('consent.why', { name: local(member, 'fullName') })}</Text>
      <Loaded query={useApi(path)} rows={1}>
        {({ phoneEnding }) =>
          phoneEnding ? (
            <ByCode path={path} ending={phoneEnding} />
          ) : (
            <>
              <Text variant="small">{t('consent.noPhone')}</Text>
              <Button
                kind="tinted"
                title={t('dependents.support')}
                onPress={() => openLink('rafiq://support')}
              />
            </>
          )
        }
      </Loaded>
    </Card>
  );
};

export default Consent;
