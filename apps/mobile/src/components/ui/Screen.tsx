import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../lib/navigation';
import { useIsOffline } from '../../stores/offline';
import { colors, sizes, space } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Inline } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { Caption, Text } from './Text';

const usualPhoneWidth = 360;

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab has a large title, no way back, and the tab bar beneath it. */
  isTab?: boolean;
  action?: ReactNode;
  /** Stays under the title while the body scrolls: a search bar, filters. */
  toolbar?: ReactNode;
  /** The main action, within thumb reach and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, subtitle, isTab, action, toolbar, footer, children }: ScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < usualPhoneWidth;
  const isOffline = useIsOffline();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}>
      <Column style={styles.header}>
        <Inline gap={isNarrow ? 'small' : 'gap'} style={styles.titleRow}>
          {!isTab && <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />}
          <Column gap="none" style={styles.titles}>
            <Text
              variant={isTab && !isNarrow ? 'title' : 'section'}
              role="heading"
              numberOfLines={isTab ? 1 : 2}
              adjustsFontSizeToFit={isTab}
              minimumFontScale={0.7}
            >
              {title}
            </Text>
            {subtitle ? <Caption numberOfLines={1}>{subtitle}</Caption> : null}
          </Column>
          {action}
        </Inline>
        {isOffline && <OfflineBanner />}
        {toolbar}
      </Column>
      <View style={styles.body}>{children}</View>
      {footer ? (
        <KeyboardStickyView enabled={!isTab} offset={{ opened: insets.bottom }} style={styles.footer}>
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { paddingHorizontal: space.margin, paddingTop: space.gap, paddingBottom: space.small },
  titleRow: { minHeight: sizes.target },
  titles: { flexGrow: 1, flexShrink: 1 },
  body: { flex: 1 },
  footer: {
    gap: space.small,
    paddingHorizontal: space.margin,
    paddingTop: space.gap,
    paddingBottom: space.margin,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
});
