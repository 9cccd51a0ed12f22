import { VictoryBar } from 'victory-native';

import { useTheme } from '@/theme/theme';

import { ChartFrame, type ChartSelection } from './ChartFrame';

const BAR_WIDTH_RATIO = 0.74;
const ZERO_BAR_HEIGHT = 2;
const MIN_BAR_HEIGHT = 4;
const MAX_CORNER_RADIUS = 5;

type Props = ChartSelection & {
  values: number[];
  height: number;
  summary: string;
  markedIndex?: number | null;
};

export function BarChart({ values, markedIndex, ...frameProps }: Props) {
  const { colors } = useTheme();
  const { height, selectedIndex } = frameProps;
  const maxValue = Math.max(1, ...values);

  function getBarColor(index: number): string {
    if (index === (selectedIndex ?? markedIndex)) return colors.text;
    return values[index] === 0 ? colors.inputBorder : colors.chart;
  }

  // y is in points, so that a count of 1 stays visible beside a count of 10,000.
  const bars = values.map((value, index) => ({
    x: index,
    y: value === 0 ? ZERO_BAR_HEIGHT : Math.max(MIN_BAR_HEIGHT, (value / maxValue) * height),
    fill: getBarColor(index),
  }));

  function renderBars(width: number) {
    const barWidth = (width / values.length) * BAR_WIDTH_RATIO;
    const getRadius = ({ datum }: { datum?: { y: number } }) =>
      Math.min(MAX_CORNER_RADIUS, barWidth / 3, (datum?.y ?? 0) / 2);
    return (
      <VictoryBar
        standalone={false}
        data={bars}
        width={width}
        height={height}
        padding={0}
        domain={{ x: [-0.5, values.length - 0.5], y: [0, height] }}
        barWidth={barWidth}
        cornerRadius={{ top: getRadius, bottom: getRadius }}
        style={{ data: { fill: ({ datum }) => datum.fill } }}
      />
    );
  }

  return <ChartFrame {...frameProps} columnCount={values.length} renderChart={renderBars} />;
}
