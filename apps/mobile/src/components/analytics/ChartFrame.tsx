import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, space, typeScale } from '../../theme';
import type { FigureLook } from './figures';

const height = 190;

/** What every chart shares: the app's look, and an axis that starts at zero. */
export const chartStyle = (look: FigureLook, values: (number | null)[]) => ({
  formatYLabel: look.formatAxis,
  yDomain: { min: 0, max: Math.max(look.lowestTop, ...values.map((value) => value ?? 0)), nice: true },
  showHorizontalGridLines: true,
  legend: false,
  tooltip: false,
  theme: {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.hairline,
    axis: colors.hairline,
    text: colors.navy,
    mutedText: colors.secondary,
    series: [colors[look.color]],
    typography: { fontFamily: fonts.medium, axisLabelSize: typeScale.tiny.fontSize },
  },
});

/** Gives a chart the size that it needs to be told. */
export function ChartFrame({
  children,
}: {
  children: (size: { width: number; height: number }) => ReactNode;
}) {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="chart"
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && children({ width, height })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chart pads its own edges.
  frame: { height, marginHorizontal: -space.gap },
});
