import { appLanguages, usePreferences } from '../../stores/preferences';
import { ChipGroup } from '../ui';

// Each is named in itself, so that a person can find theirs whatever the app is showing.
const ownNames = { az: 'Azərbaycanca', en: 'English' };

export function LanguageChips() {
  const current = usePreferences((preferences) => preferences.language);
  return (
    <ChipGroup
      choices={appLanguages.map((value) => ({ value, label: ownNames[value] }))}
      value={current}
      onChange={(language) => usePreferences.setState({ language })}
    />
  );
}
