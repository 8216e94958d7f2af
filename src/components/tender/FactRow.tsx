import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Row } from '../Stack';

export function FactRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row accessible style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="bodyStrong" selectable>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'space-between', paddingVertical: 13 },
});
