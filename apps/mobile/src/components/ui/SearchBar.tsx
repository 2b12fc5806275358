import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextBox } from './TextBox';

const typingPause = 200;

interface Props {
  label: string;
  /** For a screen that was opened in order to search. */
  autoFocus?: boolean;
  onSearch: (search: string) => void;
}

/** Keeps what is typed to itself until typing pauses, so the list doesn't render on each key. */
export function SearchBar({ label, autoFocus, onSearch }: Props) {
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
      autoFocus={autoFocus}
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
