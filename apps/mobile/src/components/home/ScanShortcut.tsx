import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { Caption, Column, Icon, Inline, Panel, Text } from '../ui';

export function ScanShortcut() {
  const { t } = useTranslation();
  return (
    <Panel onPress={() => router.navigate('/scan')} style={styles.shortcut}>
      <Inline gap="margin">
        <Icon name="qr-code-outline" size={36} color="gold" />
        <Column gap="none" fill>
          <Text variant="section" color="onNavy">
            {t('home.scan')}
          </Text>
          <Caption color="secondaryOnNavy">{t('home.scanHint')}</Caption>
        </Column>
        <Icon name="arrow-forward" color="onNavy" />
      </Inline>
    </Panel>
  );
}

const styles = StyleSheet.create({
  shortcut: { borderColor: colors.navy, backgroundColor: colors.navy },
});
