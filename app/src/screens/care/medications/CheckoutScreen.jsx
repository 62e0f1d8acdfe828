import { sendNow } from '../../../api/client';
import { refresh } from '../../../api/queries';
import Empty from '../../../components/common/Empty';
import Screen from '../../../components/common/Screen';
import Skeleton from '../../../components/common/Skeleton';
import { useText } from '../../../hooks/useText';
import WebPage from '../../../services/WebPage';
import { useSessionUrl } from '../calls/useSessionUrl';

const RETURN_PAGE = /^[^?#]*\/payments\/return([?#]|$)/;

/** The gateway's own page. Only the gateway's word to the server makes the order paid. */
const CheckoutScreen = ({ navigation, route: { params } }) => {
  const { t } = useText();
  const { session, error, state, fail, retry } = useSessionUrl(() =>
    sendNow(`/orders/${params.id}/checkout`),
  );

  function onNavigate(url) {
    if (!RETURN_PAGE.test(url) || !navigation.isFocused()) return;
    refresh(['/orders']);
    navigation.goBack();
  }

  return (
    <Screen title={t('orders.checkout')} scroll={state !== 'live'}>
      {state === 'live' && (
        <WebPage
          url={session.url}
          label={t('orders.checkout')}
          onNavigate={onNavigate}
          onFailure={fail}
        />
      )}
      {state === 'asking' && <Skeleton rows={2} />}
      {state === 'failed' && (
        <Empty
          icon="credit-card-off-outline"
          tone="error"
          title={error?.message ?? t('errors.gatewayUnavailable')}
          action={{ title: t('common.retry'), icon: 'refresh', onPress: retry }}
        />
      )}
    </Screen>
  );
};

export default CheckoutScreen;
