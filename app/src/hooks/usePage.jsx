import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { refreshShown } from '../api/queries';
import { colors, space } from '../styles/tokens';

const FLOATING_BUTTON_ROOM = 88;

/** What a scrolling page needs: room for what floats over its end, and pull to refresh. */
export function usePage(refresh = refreshShown) {
  const inTabs = use(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    refresh().finally(() => setRefreshing(false));
  };
  return {
    inTabs,
    padding: {
      padding: space.lg,
      paddingBottom: inTabs ? FLOATING_BUTTON_ROOM : space.xxl + bottom,
    },
    refreshControl: (
      <RefreshControl refreshing={refreshing} onRefresh={onRefresh} colors={[colors.primary]} />
    ),
  };
}
