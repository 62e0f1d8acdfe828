import { useState } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Video from 'react-native-video';
import Button from '../../../components/common/Button';
import Icon from '../../../components/common/Icon';
import IconButton from '../../../components/common/IconButton';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import { settings } from '../../../settings';
import { colors, radius, space } from '../../../styles/tokens';

const Player = ({ reel, playing, muted }) => {
  const { t } = useText();
  const [state, setState] = useState('loading');
  const [held, setHeld] = useState(false);
  const [share, setShare] = useState(0);
  if (state === 'failed') {
    return (
      <Stack style={styles.middle}>
        <Text color="white" center>
          {t('reels.failed')}
        </Text>
        <Button kind="light" small title={t('common.retry')} onPress={() => setState('loading')} />
      </Stack>
    );
  }
  return (
    <>
      <Video
        source={{ uri: settings.serverUrl + reel.videoUrl }}
        paused={!playing || held}
        muted={muted}
        repeat
        resizeMode="cover"
        onLoad={() => setState('ready')}
        onError={() => setState('failed')}
        onProgress={({ currentTime }) => setShare(currentTime / reel.durationSec)}
        style={StyleSheet.absoluteFill}
      />
      <Pressable
        role="button"
        aria-label={`${t(held ? 'reels.play' : 'reels.pause')}: ${reel.title}. ${reel.transcript ?? ''}`}
        onPress={() => setHeld(!held)}
        style={styles.middle}
      >
        {state === 'loading' && <ActivityIndicator aria-hidden size="large" color={colors.white} />}
        {held && <Icon name="play" size={56} color="white" style={styles.play} />}
      </Pressable>
      <View style={[styles.progress, { width: `${100 * share}%` }]} />
    </>
  );
};

/** One page of the feed. Only a reel that is `near` the one in view holds a player. */
const Reel = ({ reel, height, near, playing, muted, onMute, onNext }) => {
  const { t } = useText();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { height }]}>
      {near && <Player reel={reel} playing={playing} muted={muted} />}
      <Stack gap="sm" style={[styles.caption, { paddingBottom: space.lg + bottom }]}>
        <Text variant="section" color="white" heading>
          {reel.title}
        </Text>
        <Stack row gap="sm">
          <Stack row grow>
            {Boolean(reel.link) && (
              <Button
                kind="light"
                small
                title={t('reels.open')}
                onPress={() => openLink(reel.link)}
              />
            )}
          </Stack>
          <IconButton
            icon={muted ? 'volume-off' : 'volume-high'}
            color="white"
            label={t(muted ? 'reels.unmute' : 'reels.mute')}
            onPress={onMute}
          />
          {onNext && (
            <IconButton
              icon="chevron-down"
              color="white"
              label={t('reels.next')}
              onPress={onNext}
            />
          )}
        </Stack>
      </Stack>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.call },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
  play: {
    padding: space.md,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
  progress: { height: 3, backgroundColor: colors.white },
  caption: { padding: space.lg, backgroundColor: colors.scrim },
});

export default Reel;
