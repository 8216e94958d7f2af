import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { CpvEntry } from '../../domain/api.generated';
import { mergeCpvEntries } from '../../domain/cpvCodes';
import type { ProfileForm } from '../../domain/forms';
import { useLocale } from '../../i18n/useLocale';
import { Chip, ChipGroup } from '../Chip';
import { DividedCard } from '../DividedList';
import { Column } from '../Stack';
import { TextButton } from '../TextButton';

import { CpvRow } from './CpvRow';
import { CpvSearchModal } from './CpvSearchModal';
import { FieldHeading } from './FieldHeading';

export function CpvEditor({ proposals = [] }: { proposals?: CpvEntry[] }): ReactNode {
  const { t } = useLocale();
  const {
    field: { value, onChange },
  } = useController<ProfileForm, 'cpvCodes'>({ name: 'cpvCodes' });
  const [savedEntries] = useState(value);
  const [isSearching, setIsSearching] = useState(false);
  // An unticked saved or proposed code stays listed, so that one tap restores it.
  const entries = mergeCpvEntries(mergeCpvEntries(savedEntries, proposals), value);
  const searchAction = {
    icon: 'search',
    label: t('cpv.search'),
    onPress: (): void => setIsSearching(true),
  } as const;
  return (
    <Column gap="xxs">
      <FieldHeading title={t('cpv.title')} hint={entries.length === 0 ? t('cpv.hint') : undefined}>
        {entries.length > 0 && <TextButton {...searchAction} />}
      </FieldHeading>
      {entries.length === 0 ? (
        <ChipGroup>
          <Chip {...searchAction} />
        </ChipGroup>
      ) : (
        <DividedCard>
          {entries.map((entry) => (
            <CpvRow key={entry.code} entry={entry} selectedEntries={value} onChange={onChange} />
          ))}
        </DividedCard>
      )}
      {isSearching && (
        <CpvSearchModal
          selectedEntries={value}
          onChange={onChange}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Column>
  );
}
