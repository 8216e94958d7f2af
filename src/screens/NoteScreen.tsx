import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryContent } from '../components/QueryContent';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { Column, layout } from '../components/Stack';
import { TenderCaption } from '../components/tender/TenderCaption';
import { NoteEditor } from '../components/workspace/NoteEditor';
import { useLocale } from '../i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { useWorkspaceQuery } from '../queries/workspace';
import { spacing } from '../theme';

export function NoteScreen({ route }: ScreenProps<'Note'>): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { tenderId } = route.params;
  const workspaceQuery = useWorkspaceQuery();
  return (
    <Screen header={<ScreenHeader title={t('note.title')} />}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={layout.fill}
      >
        <Column gap="sm" style={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}>
          <TenderCaption tenderId={tenderId} />
          {/* An editor without the stored note would overwrite it. */}
          <QueryContent query={workspaceQuery} skeletonHeights={[240]}>
            {() => <NoteEditor tenderId={tenderId} />}
          </QueryContent>
        </Column>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingTop: spacing.xs, paddingHorizontal: spacing.md },
});
