import { useState } from 'react';
import { useOnline } from '../../../api/connection';
import { useApi } from '../../../api/queries';
import Empty from '../../../components/common/Empty';
import Loaded from '../../../components/common/Loaded';
import Notice from '../../../components/common/Notice';
import ReadOnlyNotice from '../../../components/common/ReadOnlyNotice';
import Screen from '../../../components/common/Screen';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import BookingForm from './components/BookingForm';

/** A form that has begun stays, even if the last free slot goes meanwhile. */
const FormOrNothing = props => {
  const { t } = useText();
  const [begun, setBegun] = useState(false);
  if (!begun && props.offered.length) setBegun(true);
  if (begun) return <BookingForm {...props} />;
  const action = { title: t('providers.title'), onPress: () => openLink('rafiq://providers') };
  return (
    <Empty
      icon="calendar-remove-outline"
      title={t('booking.none')}
      hint={t('booking.noneHint')}
      action={action}
    />
  );
};

const BookScreen = ({ route: { params } }) => {
  const { t, local } = useText();
  const { member } = useFamily();
  const online = useOnline();
  const providerId = params?.providerId;
  const provider = useApi(`/providers/${providerId}`, {}, { enabled: Boolean(providerId) }).data;
  const query = useApi('/slots/services', { providerId }, { keep: false });

  return (
    <Screen title={t('booking.title')} switcher>
      <ReadOnlyNotice member={member} />
      {provider && <Notice tone="primary" icon="hospital-building" title={local(provider)} />}
      {online || query.data ? (
        <Loaded query={query}>
          {({ items }) => (
            <FormOrNothing
              key={providerId}
              member={member}
              offered={items}
              fixedProviderId={providerId}
            />
          )}
        </Loaded>
      ) : (
        <Empty icon="cloud-off-outline" tone="neutral" title={t('errors.needsConnection')} />
      )}
    </Screen>
  );
};

export default BookScreen;
