import { Pressable, StyleSheet, View } from 'react-native';
import Icon from '../components/common/Icon';
import Text from '../components/common/Text';
import { useText } from '../hooks/useText';
import { colors, TAB_BAR_HEIGHT } from '../styles/tokens';

export const TAB_ICONS = {
  Home: 'home-variant',
  Insurance: 'shield-check',
  Health: 'heart',
  Care: 'medical-bag',
  More: 'view-grid',
};

const TabBar = ({ state, navigation, insets }) => {
  const { t } = useText();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const active = index === state.index;
        const ink = active ? 'white' : 'tabIdle';
        return (
          <Pressable
            key={key}
            role="tab"
            aria-selected={active}
            onPress={() => navigation.navigate(name)}
            style={({ pressed }) => [styles.tab, (active || pressed) && styles.active]}
          >
            {active && <View style={styles.mark} />}
            <Icon name={TAB_ICONS[name]} size={24} color={ink} />
            <Text variant="caption" color={ink} center numberOfLines={1} allowFontScaling={false}>
              {t(`tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.tabBar },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
  active: { backgroundColor: colors.tabActive },
  mark: {
    position: 'absolute',
    top: 4,
    width: 28,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.white,
  },
});

export default TabBar;
