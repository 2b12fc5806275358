import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { colors, type ColorName } from '../../theme';

/** `share` runs from 0 to 1. Put the figure beside it in text: screen readers skip the bar. */
export function ProgressTrack({ share, color = 'navy' }: { share: number; color?: ColorName }) {
  return (
    <View aria-hidden>
      <Bar
        progress={share}
        animated={false}
        width={null}
        height={6}
        borderWidth={0}
        color={colors[color]}
        unfilledColor={colors.hairline}
      />
    </View>
  );
}
