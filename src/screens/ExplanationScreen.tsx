import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from '../components/Gradient';
import { AccountOfflineBanner } from '../components/OfflineBanner';
import { QueryContent } from '../components/QueryContent';
import { Screen } from '../components/Screen';
import { SheetPanel } from '../components/SheetPanel';
import {
  EXPLANATION_SKELETON_HEIGHTS,
  ExplanationContent,
} from '../components/tender/ExplanationContent';
import { useListProps } from '../hooks/useListProps';
import { useLocale } from '../i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { useTenderQuery } from '../queries/tenders';
import { radii, spacing } from '../theme';

export function ExplanationScreen({ route, navigation }: ScreenProps<'Explanation'>): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const query = useTenderQuery(route.params.tenderId);
  const listProps = useListProps();
  return (
    <Screen
      background={
        <View style={[styles.gradient, { height: insets.top + spacing.xl + radii.sheet }]}>
          <Gradient shape="hero" />
        </View>
      }
      header={<View style={styles.topMargin} />}
    >
      <SheetPanel isFullHeight title={t('explanation.title')} onClose={navigation.goBack}>
        <KeyboardAwareScrollView bottomOffset={spacing.xl} {...listProps}>
          <AccountOfflineBanner />
          <QueryContent query={query} skeletonHeights={EXPLANATION_SKELETON_HEIGHTS}>
            {(tender) => <ExplanationContent tender={tender} onClose={navigation.goBack} />}
          </QueryContent>
        </KeyboardAwareScrollView>
      </SheetPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, width: '100%' },
  topMargin: { height: spacing.xl },
});
