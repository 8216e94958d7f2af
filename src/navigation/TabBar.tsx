import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useLocale } from '../i18n/useLocale';
import { colors, radii, sizes, spacing } from '../theme';

import type { TabParamList } from './routes';

const TABS = {
  Matches: { icon: 'target', labelKey: 'matches.title' },
  Workspace: { icon: 'briefcase', labelKey: 'workspace.title' },
  Settings: { icon: 'sliders', labelKey: 'settings.title' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useLocale();
  return (
    <BlurView tint="dark" style={styles.bar}>
      <View
        role="tablist"
        style={[styles.tabs, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
      >
        {state.routes.map((route, index) => {
          const { icon, labelKey } = TABS[route.name as keyof TabParamList];
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(route.name);
              }}
              style={styles.tab}
            >
              <Icon name={icon} size={22} color={color} />
              <AppText
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t(labelKey)}
              </AppText>
              <View style={[styles.marker, isSelected && styles.selectedMarker]} />
            </Touchable>
          );
        })}
      </View>
    </BlurView>
  );
}

const TOP_CORNERS = { borderTopLeftRadius: radii.tabBar, borderTopRightRadius: radii.tabBar };

const styles = StyleSheet.create({
  bar: {
    ...TOP_CORNERS,
    position: 'absolute',
    left: -1,
    right: -1,
    bottom: -1,
    overflow: 'hidden',
  },
  tabs: {
    ...TOP_CORNERS,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.tabBar,
  },
  tab: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
  },
  marker: { width: 4, height: 4, borderRadius: radii.pill },
  selectedMarker: { backgroundColor: colors.accent },
});
