import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';

import { AppText } from './AppText';

export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="label" color="textTertiary" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xxs, paddingVertical: spacing.xs },
});
