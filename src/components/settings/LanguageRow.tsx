import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { usePreference } from '../../runtime/contexts';
import { LANGUAGE_PREFERENCES } from '../../store/preferences';
import { ActionRow } from '../ListRow';
import { OptionPicker } from '../OptionPicker';

export function LanguageRow(): ReactNode {
  const { t } = useLocale();
  const [language, setLanguage] = usePreference('language');
  return (
    <OptionPicker
      title={t('settings.language')}
      options={LANGUAGE_PREFERENCES.map((value) => ({
        value,
        label: t(`settings.languages.${value}`),
      }))}
      value={language}
      onChange={setLanguage}
      renderTrigger={(openPicker) => (
        <ActionRow
          icon="globe"
          title={t('settings.language')}
          subtitle={t(`settings.languages.${language}`)}
          onPress={openPicker}
        />
      )}
    />
  );
}
