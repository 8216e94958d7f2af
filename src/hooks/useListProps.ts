import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

type ListProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'indicatorStyle' | 'scrollEventThrottle'
>;

/** Returns the props of a screen's scroll view, which clear the tab bar and the home indicator. */
export function useListProps(gap: keyof typeof spacing = 'xs'): ListProps {
  const insets = useSafeAreaInsets();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return {
    contentContainerStyle: {
      flexGrow: 1,
      gap: spacing[gap],
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingBottom: insets.bottom + (isInsideTabs ? sizes.tabBar : 0) + spacing.md,
    },
    keyboardShouldPersistTaps: 'handled',
    indicatorStyle: 'white',
    scrollEventThrottle: 16,
  };
}
