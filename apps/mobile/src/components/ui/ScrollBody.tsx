import type { ReactNode } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { space } from '../../theme';
import { bodyPadding, usePullToRefresh } from './scrolling';

// Room above the keyboard for the screen's footer and the field's error.
const focusedFieldClearance = 130;

export function ScrollBody({
  onRefresh,
  children,
}: {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}) {
  const pull = usePullToRefresh(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={focusedFieldClearance}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={onRefresh && <RefreshControl {...pull} />}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...bodyPadding, flexGrow: 1, gap: space.margin },
});
