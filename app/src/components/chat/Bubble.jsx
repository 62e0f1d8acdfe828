import { languageOfText } from '@rafiq/rules/words/words';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../hooks/useText';
import { colors, radius, space } from '../../styles/tokens';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Text from '../common/Text';
import InLanguage from './InLanguage';

function useDelivery({ pending, write, sentAt }) {
  const { t, date } = useText();
  if (!pending) return { icon: 'check', label: date(sentAt, 'time') };
  return { icon: 'clock-outline', label: t(write ? 'unsent.notSent' : 'chat.sending') };
}

const Bubble = ({ message, onLink }) => {
  const { senderRole, senderName, body, links = [], language } = message;
  const { icon, label } = useDelivery(message);
  const own = senderRole === 'member';
  const paragraphs = body.split('\n\n');
  // The companion's last paragraph is always its notice that it does not diagnose.
  const notice = senderRole === 'ai' && paragraphs.pop();

  return (
    <View style={[styles.bubble, own ? styles.own : styles.theirs]}>
      <InLanguage language={language ?? languageOfText(body)} style={styles.content}>
        {Boolean(senderName) && (
          <Text variant="caption" color="primary">
            {senderName}
          </Text>
        )}
        {paragraphs.map((paragraph, index) => (
          <Text key={index} selectable color={own ? 'white' : 'body'}>
            {paragraph}
          </Text>
        ))}
        {links.length > 0 && (
          <Stack row wrap gap={6}>
            {links.map(({ label: title, url }) => (
              <Button
                key={url}
                small
                grow
                role="link"
                title={title}
                {...(url.startsWith('tel:')
                  ? { kind: 'danger', icon: 'phone' }
                  : { kind: 'tinted' })}
                onPress={() => onLink(url)}
                style={styles.link}
              />
            ))}
          </Stack>
        )}
        {notice && <Text variant="small">{notice}</Text>}
      </InLanguage>
      <Stack row gap="xs" justify="flex-end">
        <Text variant="caption" color={own ? 'onPrimary' : 'muted'}>
          {label}
        </Text>
        {own && <Icon name={icon} size={14} color="onPrimary" />}
      </Stack>
    </View>
  );
};

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '90%',
    gap: 2,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.hero,
  },
  own: { alignSelf: 'flex-end', borderBottomEndRadius: 4, backgroundColor: colors.primary },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { gap: space.sm },
  link: { maxWidth: '100%' },
});

export default Bubble;
