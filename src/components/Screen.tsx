import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useListProps } from '../hooks/useListProps';
import { colors, spacing } from '../theme';

interface ScreenProps {
  background?: ReactNode;
  header?: ReactNode;
  children: ReactNode;
}

/** A screen whose content brings its own scroll view. */
export function Screen({ background, header, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {background}
      {header}
      {children}
    </View>
  );
}

interface ScrollScreenProps
  extends ScreenProps, Pick<ScrollViewProps, 'refreshControl' | 'onScroll'> {
  /** Stays at the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  gap?: keyof typeof spacing;
  /** The height below the focused field that stays visible, for its error and its button. */
  keyboardClearance?: number;
}

export function ScrollScreen({
  background,
  header,
  footer,
  gap,
  keyboardClearance = 56,
  children,
  ...scrollProps
}: ScrollScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const listProps = useListProps(gap);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen background={background} header={header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + keyboardClearance}
        {...listProps}
        {...scrollProps}
      >
        {children}
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <View
            style={styles.footerContent}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.background },
  footerContent: { gap: 8, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
