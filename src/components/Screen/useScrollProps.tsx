import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/useAction';
import { pageWidth, space, TAB_BAR_HEIGHT } from '../../theme';

/** Gutters, pull to refresh, and room for the floating tab bar, for whatever scrolls in a screen. */
export function useScrollProps(
  gap: keyof typeof space,
  onRefresh?: () => Promise<unknown>,
): ScrollViewProps {
  const tabBar = use(BottomTabBarHeightContext) === undefined ? 0 : TAB_BAR_HEIGHT + space.sm;
  const { bottom } = useSafeAreaInsets();
  const refresh = useAction(async () => onRefresh?.());
  return {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    // Android closes a sheet whose row it has detached, as when the keyboard pushes it out of view.
    removeClippedSubviews: false,
    contentContainerStyle: {
      ...pageWidth,
      flexGrow: 1,
      gap: space[gap],
      padding: space.lg,
      paddingBottom: bottom + tabBar + space.xl,
    },
    refreshControl: onRefresh && (
      <RefreshControl refreshing={refresh.busy} onRefresh={refresh.run} />
    ),
  };
}
