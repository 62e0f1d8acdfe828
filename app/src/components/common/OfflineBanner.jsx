import { StyleSheet } from 'react-native';
import { useNow } from '../../api/clock';
import { useOnline } from '../../api/connection';
import { useWrites } from '../../api/writes';
import { useText } from '../../hooks/useText';
import { openLink } from '../../navigation/links';
import { space, TARGET, tones } from '../../styles/tokens';
import Icon from './Icon';
import Press from './Press';
import Stack from './Stack';
import Text from './Text';

const Age = ({ fetchedAt }) => {
  const { t, ago } = useText();
  const now = useNow();
  // `fetchedAt` is by the phone's own clock.
  return fetchedAt
    ? t('offline.since', { when: ago(now - (Date.now() - fetchedAt)) })
    : t('offline.plain');
};

/** Says that the phone is offline and how old the data is, and leads to work that is not sent. */
const OfflineBanner = ({ fetchedAt }) => {
  const { t } = useText();
  const online = useOnline();
  const unsent = useWrites(({ writes }) => writes.filter(one => !online || one.refusal).length);
  if (online && !unsent) return null;
  const tone = online ? 'error' : 'warning';
  return (
    <Stack
      row
      gap="sm"
      role="status"
      style={[styles.banner, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={online ? 'alert-circle-outline' : 'cloud-off-outline'} size={18} color={tone} />
      <Text variant="caption" color={tone} style={styles.message}>
        {online ? t('unsent.refused') : <Age fetchedAt={fetchedAt} />}
      </Text>
      {unsent > 0 && (
        <Press role="link" onPress={() => openLink('rafiq://unsent')} style={styles.link}>
          <Text variant="caption" color={tone} style={styles.underlined}>
            {t('unsent.count', { count: unsent })}
          </Text>
        </Press>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  banner: { minHeight: 36, paddingHorizontal: space.lg },
  message: { flex: 1, paddingVertical: space.xs },
  link: { minHeight: TARGET, maxWidth: '45%', justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});

export default OfflineBanner;
