import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../stores/offline';
import { colors, radius, space } from '../../theme';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Caption, Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  return (
    <Inline gap="small" style={styles.banner} role="alert">
      <Icon name="cloud-offline-outline" size={18} color="onNavy" />
      <Text variant="label" color="onNavy">
        {t('common.offline')}
      </Text>
      <Caption color="secondaryOnNavy" fill>
        {t('common.showingSaved')}
      </Caption>
    </Inline>
  );
}

/** For one request that failed while the server is otherwise in reach. */
export function StaleBanner({ error }: { error: Error | null }) {
  const isOffline = useIsOffline();
  return error && !isOffline ? <OfflineBanner /> : null;
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: 14,
    paddingVertical: space.small,
    borderRadius: radius.field,
    backgroundColor: colors.navyLifted,
  },
});
