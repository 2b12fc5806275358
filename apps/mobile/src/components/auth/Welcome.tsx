import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import icon from '../../../assets/icon.png';
import { colors, radius, space } from '../../theme';
import { LanguageChips } from '../account/LanguageChips';
import { Column, ScrollBody, Text } from '../ui';

/** The frame of the screens that come before signing in. */
export function Welcome({ message, children }: { message?: string; children: ReactNode }) {
  return (
    <SafeAreaView style={styles.page}>
      <ScrollBody>
        <Column gap="margin" style={styles.content}>
          <Column gap="small" centered>
            <Image source={icon} style={styles.icon} />
            <Text variant="title" role="heading" centered>
              Mohur Business
            </Text>
            {message ? (
              <Text color="secondary" centered>
                {message}
              </Text>
            ) : null}
          </Column>
          {children}
        </Column>
        <Column centered>
          <LanguageChips />
        </Column>
      </ScrollBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: space.margin },
  icon: { width: 76, height: 76, borderRadius: radius.card },
});
