import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, motion, radii } from '../theme';

const THUMB_TRAVEL = 20;

/** Shows the state of a row that is a switch as a whole, in the same shape on both platforms. */
export function SwitchIndicator({
  isOn,
  isDisabled,
}: {
  isOn: boolean;
  isDisabled?: boolean;
}): ReactNode {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: motion.entranceMs }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: radii.pill, backgroundColor: colors.inactiveFill },
  activeTrack: { backgroundColor: colors.switchTrack },
  disabled: { opacity: 0.5 },
  thumb: { width: 27, height: 27, borderRadius: radii.pill, backgroundColor: colors.selectedFill },
});
