import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, typography, type ColorName, type TextVariant } from '../theme';

// Large type is already legible, and at 200% a single Polish word would exceed the screen's width.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: 1.1,
  figureCompact: 1.2,
  heading: 1.3,
  title: 1.6,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
