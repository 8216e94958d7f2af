import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { colors, radii, type ColorName } from '../theme';

const RADIUS = radii.sheet;
const NOTCH = { depth: 18, floorWidth: 56, slopeWidth: 40 };
const HANDLE = { width: 46, height: 5, top: 5 };

/** The top edge of a sheet: round corners, and a notch around the handle. */
export function SheetEdge({ handleColor = 'background' }: { handleColor?: ColorName }): ReactNode {
  const { width } = useWindowDimensions();
  const { depth, floorWidth, slopeWidth } = NOTCH;
  const control = slopeWidth / 2;
  const outline = [
    `M 0 ${RADIUS} a ${RADIUS} ${RADIUS} 0 0 1 ${RADIUS} ${-RADIUS}`,
    `H ${(width - floorWidth) / 2 - slopeWidth}`,
    `c ${control} 0 ${control} ${depth} ${slopeWidth} ${depth} h ${floorWidth}`,
    `c ${control} 0 ${control} ${-depth} ${slopeWidth} ${-depth}`,
    `H ${width - RADIUS} a ${RADIUS} ${RADIUS} 0 0 1 ${RADIUS} ${RADIUS} Z`,
  ].join(' ');
  return (
    <View style={styles.edge}>
      <Svg width={width} height={RADIUS}>
        <Path d={outline} fill={colors.surface} />
        <Rect
          x={(width - HANDLE.width) / 2}
          y={HANDLE.top}
          width={HANDLE.width}
          height={HANDLE.height}
          rx={HANDLE.height / 2}
          fill={colors[handleColor]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The overlap prevents a seam at fractional pixel positions.
  edge: { marginBottom: -1 },
});
