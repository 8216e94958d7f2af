import type { ReactNode } from 'react';

import { SORT_ORDERS } from '../../domain/matchList';
import { useLocale } from '../../i18n/useLocale';
import { usePreference } from '../../runtime/contexts';
import { Chip, ChipGroup } from '../Chip';
import { OptionPicker } from '../OptionPicker';
import { SearchField } from '../SearchField';
import { Column } from '../Stack';

interface MatchControlsProps {
  searchText: string;
  onSearchTextChange(text: string): void;
}

export function MatchControls({ searchText, onSearchTextChange }: MatchControlsProps): ReactNode {
  const { t } = useLocale();
  const [sortOrder, setSortOrder] = usePreference('sortOrder');
  const [isFilterEnabled, setIsFilterEnabled] = usePreference('isSmallFirmFilterEnabled');
  const sortLabel = t(`matches.sortOrders.${sortOrder}`);
  return (
    <Column gap="xs">
      <SearchField
        label={t('matches.search')}
        value={searchText}
        onChangeText={onSearchTextChange}
      />
      <ChipGroup>
        <OptionPicker
          title={t('matches.sort')}
          options={SORT_ORDERS.map((value) => ({ value, label: t(`matches.sortOrders.${value}`) }))}
          value={sortOrder}
          onChange={setSortOrder}
          renderTrigger={(openPicker) => (
            <Chip
              label={sortLabel}
              accessibilityLabel={`${t('matches.sort')}: ${sortLabel}`}
              trailingIcon="chevron-down"
              onPress={openPicker}
            />
          )}
        />
        <Chip
          role="switch"
          label={t('matches.smallFirmFilter')}
          isSelected={isFilterEnabled}
          onPress={() => setIsFilterEnabled(!isFilterEnabled)}
        />
      </ChipGroup>
    </Column>
  );
}
