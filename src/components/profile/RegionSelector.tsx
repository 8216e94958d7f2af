import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { Voivodeship } from '../../domain/api.generated';
import type { ProfileForm } from '../../domain/forms';
import { toggleItem } from '../../domain/toggleItem';
import { useLocale } from '../../i18n/useLocale';
import { Chip, ChipGroup } from '../Chip';

export function RegionSelector(): ReactNode {
  const { t } = useLocale();
  const {
    field: { value: regions, onChange },
  } = useController<ProfileForm, 'regions'>({ name: 'regions' });
  const names: Record<Voivodeship, string> = t('regions', { returnObjects: true });
  return (
    <ChipGroup>
      <Chip
        role="checkbox"
        label={t('profile.allRegions')}
        isSelected={regions.length === 0}
        onPress={() => onChange([])}
      />
      {(Object.keys(names) as Voivodeship[]).map((region) => (
        <Chip
          key={region}
          role="checkbox"
          label={names[region]}
          isSelected={regions.includes(region)}
          onPress={() => onChange(toggleItem(regions, region))}
        />
      ))}
    </ChipGroup>
  );
}
