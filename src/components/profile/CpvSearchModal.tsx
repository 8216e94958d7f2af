import { useState, type ReactNode } from 'react';
import { Modal } from 'react-native';

import type { CpvSearchResult } from '../../domain/api.generated';
import { addCpvEntries, includesCpvCode } from '../../domain/cpvCodes';
import { CPV_CODE_MAX_COUNT, CPV_QUERY_MAX_LENGTH } from '../../domain/inputLimits.generated';
import { useLocale } from '../../i18n/useLocale';
import { useCpvSearchQuery } from '../../queries/profile';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DividedCard } from '../DividedList';
import { EmptyState } from '../EmptyState';
import { FieldError } from '../FieldError';
import { QueryContent } from '../QueryContent';
import { ScrollScreen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { SearchField } from '../SearchField';

import { CpvRow, type CpvSelection } from './CpvRow';

function SearchResults({
  result,
  ...selection
}: CpvSelection & { result: CpvSearchResult }): ReactNode {
  const { t } = useLocale();
  const { entries, problems, isCodeList } = result;
  const unselectedEntries = entries.filter(
    ({ code }) => !includesCpvCode(selection.selectedEntries, code),
  );
  if (entries.length + problems.length === 0) {
    return (
      <EmptyState icon="search" title={t('cpv.noResults')} description={t('cpv.noResultsHint')} />
    );
  }
  return (
    <>
      {problems.map((problem, index) => (
        <FieldError
          key={index}
          message={t(`cpv.problems.${problem.reason}`, {
            code: problem.input,
            expectedCode: problem.expectedCode,
          })}
        />
      ))}
      {isCodeList && unselectedEntries.length > 1 && (
        <Button
          variant="outline"
          icon="plus"
          label={t('cpv.addAll')}
          onPress={() => selection.onChange(addCpvEntries(selection.selectedEntries, entries))}
        />
      )}
      {entries.length > 0 && (
        <DividedCard>
          {entries.map((entry) => (
            <CpvRow key={entry.code} entry={entry} {...selection} />
          ))}
        </DividedCard>
      )}
    </>
  );
}

export function CpvSearchModal({
  onClose,
  ...selection
}: CpvSelection & { onClose(): void }): ReactNode {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');
  const query = useCpvSearchQuery(searchText.trim());
  const selectedCount = selection.selectedEntries.length;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}
    >
      <ScrollScreen
        gap="sm"
        header={<ScreenHeader title={t('cpv.title')} onBack={onClose} />}
        footer={
          <>
            <AppText
              variant="label"
              isCentered
              color={selectedCount < CPV_CODE_MAX_COUNT ? 'textSecondary' : 'highlight'}
            >
              {t('cpv.selectedCount', { selectedCount, maxCount: CPV_CODE_MAX_COUNT })}
            </AppText>
            <Button label={t('common.done')} onPress={onClose} />
          </>
        }
      >
        <SearchField
          autoFocus
          label={t('cpv.searchLabel')}
          value={searchText}
          onChangeText={setSearchText}
          maxLength={CPV_QUERY_MAX_LENGTH}
        />
        {searchText.trim() === '' ? (
          <EmptyState icon="hash" title={t('cpv.promptTitle')} description={t('cpv.promptHint')} />
        ) : (
          <QueryContent query={query} skeletonHeights={[64, 64, 64]}>
            {(result) => <SearchResults result={result} {...selection} />}
          </QueryContent>
        )}
      </ScrollScreen>
    </Modal>
  );
}
