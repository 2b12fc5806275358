import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useIsInForeground } from '../../hooks/connection';
import { useDevice } from '../../lib/device';
import { colors, radius, space } from '../../theme';
import { Caption, IconButton } from '../ui';

const corners = 'M2 26V14Q2 2 14 2H26 M74 2H86Q98 2 98 14V26 M98 74V86Q98 98 86 98H74 M26 98H14Q2 98 2 86V74';

interface Props {
  isOn: boolean;
  busy: boolean;
  onCode: (code: string) => void;
}

export function Viewfinder({ isOn, busy, onCode }: Props) {
  const { t } = useTranslation();
  const { QrCamera } = useDevice();
  const [torch, setTorch] = useState(false);
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();

  return (
    <View style={styles.viewfinder}>
      {isOn && isFocused && isInForeground && <QrCamera torch={torch} onCode={onCode} />}
      <View style={styles.overlay}>
        <Svg width="60%" height="60%" viewBox="0 0 100 100">
          <Path
            d={corners}
            fill="none"
            stroke={isOn ? colors.gold : colors.hairlineOnNavy}
            strokeWidth={2.2}
            strokeLinecap="round"
          />
        </Svg>
        <View style={styles.hint}>
          <Caption color="onNavy" centered>
            {t(isOn ? 'scan.aim' : 'scan.paused')}
          </Caption>
        </View>
        {busy && <ActivityIndicator size="large" color={colors.gold} style={StyleSheet.absoluteFill} />}
      </View>
      {isOn && (
        <View style={styles.torch}>
          <IconButton
            icon={torch ? 'flashlight' : 'flashlight-outline'}
            label={t(torch ? 'scan.torchOff' : 'scan.torchOn')}
            onPress={() => setTorch(!torch)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 220,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.navy,
  },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    padding: space.gap,
    pointerEvents: 'none',
  },
  hint: {
    paddingHorizontal: space.gap,
    paddingVertical: 6,
    borderRadius: radius.field,
    backgroundColor: colors.scrim,
  },
  torch: { position: 'absolute', top: space.gap, right: space.gap },
});
