import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextBox } from './TextBox';

const typingPause = 200;

/** Keeps what is typed to itself until typing pauses, so the list doesn't render on each key. */
export function SearchBar({ label, onSearch }: { label: string; onSearch: (search: string) => void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const search = useEffectEvent(onSearch);

  useEffect(() => {
    const timer = setTimeout(() => search(typed.trim()), typingPause);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <TextBox
      isPill
      role="searchbox"
      label={label}
      placeholder={label}
      value={typed}
      onChangeText={setTyped}
      maxLength={120}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={18} color="secondary" />}
      trailing={
        typed !== '' && (
          <IconButton icon="close" variant="quiet" label={t('common.clear')} onPress={() => setTyped('')} />
        )
      }
    />
  );
}
