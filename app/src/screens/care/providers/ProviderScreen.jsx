import { leftToRight } from '@rafiq/rules/common/input';
import { formatPhone } from '@rafiq/rules/common/phone';
import { Linking } from 'react-native';
import { useApi } from '../../../api/queries';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Notice from '../../../components/common/Notice';
import Pairs from '../../../components/common/Pairs';
import Pill from '../../../components/common/Pill';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import Headline from '../../../components/records/Headline';
import { tierName } from '../../../components/records/tierName';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import { openDirections } from '../../../services/location';
import { describeProvider, TYPE_ICONS } from './describe';

const ProviderScreen = ({ route: { params } }) => {
  const text = useText();
  const { t, local } = text;
  const query = useApi(`/providers/${params.id}`);
  const offered = useApi('/slots/services', { providerId: params.id }, { keep: false });
  const bookable = query.data?.active && offered.data?.items.length !== 0;
  const book = () => openLink(`rafiq://book?providerId=${params.id}`);

  return (
    <Screen
      title={t('providers.one')}
      query={query}
      footer={
        bookable && (
          <Button kind="booking" icon="calendar-plus" title={t('booking.title')} onPress={book} />
        )
      }
    >
      {provider => (
        <>
          {!provider.active && <Notice tone="warning" message={t('providers.left')} />}
          <Card>
            <Headline icon={TYPE_ICONS[provider.type]}>
              <Text variant="section">{local(provider)}</Text>
              <Text variant="small">{describeProvider(provider, text)}</Text>
            </Headline>
            <Pairs
              items={[
                { label: t('providers.address'), value: local(provider, 'address'), wide: true },
                { label: t('providers.hours'), value: local(provider, 'hours'), wide: true },
                {
                  label: t('providers.phone'),
                  value: provider.phone && leftToRight(formatPhone(provider.phone)),
                  wide: true,
                },
                { label: t('providers.filters.tier'), value: tierName(t, provider.tier) },
              ]}
            />
            <Stack row wrap gap="sm">
              {Boolean(provider.phone) && (
                <Button
                  small
                  grow
                  kind="tinted"
                  icon="phone-outline"
                  title={t('providers.call')}
                  onPress={() => Linking.openURL(`tel:${provider.phone}`)}
                />
              )}
              <Button
                small
                grow
                kind="tinted"
                icon="directions"
                title={t('providers.directions')}
                onPress={() => openDirections(provider)}
              />
            </Stack>
          </Card>
          {provider.specialties.length > 0 && (
            <Card icon="stethoscope" title={t('providers.specialties')}>
              <Stack row wrap gap="sm">
                {provider.specialties.map(service => (
                  <Pill key={service} label={t(`services.${service}`)} />
                ))}
              </Stack>
            </Card>
          )}
          {provider.active && !bookable && <Notice message={t('providers.noSlots')} />}
        </>
      )}
    </Screen>
  );
};

export default ProviderScreen;
