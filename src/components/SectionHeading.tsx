import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';

import { AppText } from './AppText';
import { layout, Row } from './Stack';

export function SectionHeading({ title, count }: { title: string; count?: number }): ReactNode {
  return (
    <Row style={styles.heading}>
      <AppText variant="subtitle" role="heading" style={layout.shrink}>
        {title}
      </AppText>
      {count !== undefined && (
        <AppText variant="subtitle" color="textTertiary">
          {count}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xxs, paddingTop: spacing.sm, paddingBottom: spacing.xxs },
});
