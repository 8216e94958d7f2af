import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLocale } from '../i18n/useLocale';
import { colors, motion, spacing } from '../theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetEdge } from './SheetEdge';
import { layout, Row } from './Stack';

const DISMISS_DISTANCE = 100;

interface SheetPanelProps {
  title: string;
  onClose(): void;
  /** A full-height panel lies on the gradient; any other lies on a dark backdrop. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A panel that springs up from the bottom and closes when its header is dragged down. */
export function SheetPanel({ title, onClose, isFullHeight, children }: SheetPanelProps): ReactNode {
  const { t } = useLocale();
  const offset = useSharedValue(useWindowDimensions().height / 2);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withSpring(0, motion.sheetSpring)), [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else offset.set(withSpring(0, motion.sheetSpring));
    });

  const sizeStyle = isFullHeight ? layout.fill : layout.shrink;
  return (
    <Animated.View onAccessibilityEscape={onClose} style={[sizeStyle, position]}>
      <GestureDetector gesture={dragGesture}>
        <View>
          <SheetEdge handleColor={isFullHeight ? 'background' : 'textTertiary'} />
          <Row style={styles.header}>
            <AppText variant="title" role="heading" style={[layout.fill, layout.inset]}>
              {title}
            </AppText>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </Row>
        </View>
      </GestureDetector>
      <View style={[styles.body, sizeStyle]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    backgroundColor: colors.surface,
  },
  body: { backgroundColor: colors.surface },
});
