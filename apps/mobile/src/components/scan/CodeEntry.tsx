import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fonts } from '../../theme';
import { LabelledTextBox } from '../forms';
import { Button, Panel } from '../ui';

interface Props {
  disabled: boolean;
  busy: boolean;
  onSubmit: (code: string) => void;
}

export function CodeEntry({ disabled, busy, onSubmit }: Props) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const canSubmit = !disabled && code.trim() !== '';

  return (
    <Panel>
      <LabelledTextBox
        label={t('scan.code')}
        hint={t('scan.codeHint')}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={() => canSubmit && onSubmit(code)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.code}
      />
      <Button label={t('scan.findCard')} disabled={!canSubmit} busy={busy} onPress={() => onSubmit(code)} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: 22, letterSpacing: 2 },
});
