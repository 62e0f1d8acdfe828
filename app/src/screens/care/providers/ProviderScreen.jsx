import { leftToRight } from '@rafiq/rules/common/input';
import { formatPhone } from '@rafiq/rules/common/phone';
import { Linking } from 'react-native';
import { useApi } from '../../../api/queries';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import IconDisc from '../../../components/common/IconDisc';
import Notice from '../../../components/common/Notice';
import Pairs from '../../../components/common/Pairs';
import Pill from '../../../components/common/Pill';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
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
            <Stack row>
              <IconDisc square size={54} icon={TYPE_ICONS[provider.type]} />
              <Stack grow gap={2}>
                <Text variant="section">{local(provider)}</Text>
                <Text variant="small">{describeProvider(provider, text)}</Text>
              </Stack>
            </Stack>
            <Pairs
              items={[
                { label: t('providers.address'), value: local(provider, 'address'), wide: true },
                { label: t('providers.hours'), value: local(provider, 'hours'), wide: true },
                {
                  label: t('providers.phone'),
                  value: provider.phone && leftToRight(formatPhone(provider.phone)),
                },
                { label: t('providers.filters.tier'), value: provider.tier },
              ]}
            />
            <Stack row gap="sm">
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
