import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Text } from '@/components/ui/Text';
import { colors, space, typography } from '@/constants/theme';
import { useShortRupees } from './useShortRupees';

const AXIS_WIDTH = 62;
const PLOT_HEIGHT = 180;
const LABEL_WIDTH = 34;
const MAX_BAR_WIDTH = 24;
const SECTIONS = 4;
const QUIET_PEAK_PAISE = 40_000;

/** The gap between rules: 1, 2 or 5 times a power of ten. */
function ruleStep(peak: number): number {
  const least = peak / SECTIONS;
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find((multiple) => multiple * power >= least) ?? 10);
}

interface Props {
  bars: { label: string; paise: number }[];
  chosen: number;
  onChoose: (index: number) => void;
}

/** Hidden from screen readers, which step through the same figures below it. */
export function SalesBars({ bars, chosen, onChoose }: Props): ReactNode {
  const shortRupees = useShortRupees();
  const [width, setWidth] = useState(0);
  const plotWidth = width - AXIS_WIDTH;
  // The spare half slot keeps the last bar clear of the edge.
  const slot = (plotWidth - 2 * space.sm) / (bars.length + 0.5);
  const barWidth = Math.min(slot * 0.6, MAX_BAR_WIDTH);
  const labelEvery = Math.ceil(LABEL_WIDTH / slot);
  const peak = Math.max(QUIET_PEAK_PAISE, ...bars.map(({ paise }) => paise));
  const step = ruleStep(peak);
  const sections = Math.ceil(peak / step);

  const data = bars.map(({ label, paise }, index) => ({
    value: paise,
    frontColor: index === chosen ? colors.deepGreen : colors.leaf,
    onPress: () => onChoose(index),
    labelComponent: () =>
      (bars.length - 1 - index) % labelEvery === 0 && (
        <Text
          variant="caption"
          color="muted"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={{ width: 2 * LABEL_WIDTH, marginLeft: slot / 2 - LABEL_WIDTH }}
        >
          {label}
        </Text>
      ),
  }));

  return (
    <View
      aria-hidden
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {plotWidth > 0 && (
        <BarChart
          key={`${bars.length} ${width}`}
          data={data}
          width={plotWidth}
          height={PLOT_HEIGHT}
          barWidth={barWidth}
          spacing={slot - barWidth}
          initialSpacing={space.sm}
          endSpacing={0}
          barBorderTopLeftRadius={space.xs}
          barBorderTopRightRadius={space.xs}
          disableScroll
          noOfSections={sections}
          maxValue={sections * step}
          formatYLabel={(paise) => shortRupees(Number(paise))}
          yAxisLabelWidth={AXIS_WIDTH}
          yAxisThickness={0}
          yAxisTextStyle={styles.axis}
          xAxisColor={colors.outline}
          rulesColor={colors.divider}
          rulesType="solid"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: 230, overflow: 'hidden' },
  axis: { ...typography.caption, color: colors.muted },
});
