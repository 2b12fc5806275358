import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes } from '../../theme';
import { Column, Inline } from './Layout';
import { Panel } from './Panel';

const rows = 4;

export function Skeleton() {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <Panel key={row} style={{ opacity: 1 - row * 0.2 }}>
          <Inline>
            <View style={[styles.shape, styles.disc]} />
            <Column gap="small" fill>
              <View style={[styles.shape, styles.longLine]} />
              <View style={[styles.shape, styles.shortLine]} />
            </Column>
          </Inline>
        </Panel>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: radius.pill, backgroundColor: colors.recessed },
  disc: { width: sizes.target, height: sizes.target },
  longLine: { width: '70%', height: 14 },
  shortLine: { width: '40%', height: 12 },
});
