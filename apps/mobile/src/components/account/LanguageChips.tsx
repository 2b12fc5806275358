import { appLanguages, usePreferences } from '../../stores/preferences';
import { Chip, Inline } from '../ui';

// Each is named in itself, so that a person can find theirs whatever the app is showing.
const ownNames = { az: 'Azərbaycanca', en: 'English' };

export function LanguageChips() {
  const current = usePreferences((preferences) => preferences.language);
  return (
    <Inline gap="small" wrap role="radiogroup">
      {appLanguages.map((language) => (
        <Chip
          key={language}
          label={ownNames[language]}
          selected={language === current}
          onPress={() => usePreferences.setState({ language })}
        />
      ))}
    </Inline>
  );
}
