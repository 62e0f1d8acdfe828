import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useText } from '../../hooks/useText';
import { colors, radius, space } from '../../styles/tokens';

const useNativeDriver = Platform.OS !== 'web';

const Skeleton = ({ rows = 3, height = 72 }) => {
  const { t } = useText();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = toValue => Animated.timing(opacity, { toValue, duration: 800, useNativeDriver });
    const pulse = Animated.loop(Animated.sequence([fade(0.4), fade(1)]));
    pulse.start();
    return pulse.stop;
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  list: { gap: space.md },
  block: { borderRadius: radius.row, backgroundColor: colors.border },
});

export default Skeleton;
