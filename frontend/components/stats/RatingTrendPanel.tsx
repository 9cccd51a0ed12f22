import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { G } from 'react-native-svg';
import { VictoryLine, VictoryScatter } from 'victory-native';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { MonthStats } from '@/services/api/generated';
import { MAX_RATING, MIN_RATING } from '@/services/api/limits';
import { useTheme } from '@/theme/theme';
import { textVariants } from '@/theme/typography';
import { formatRating, joinLabels } from '@/utils/format';

import { ChartFrame } from './ChartFrame';
import { CHART_HEIGHT, ChartPanel, formatMonthName, MonthAxis } from './ChartPanel';

const MIN_AXIS_SPAN = 2;
// Half a line, so that each grid line meets the middle of its label.
const VERTICAL_PADDING = textVariants.small.lineHeight / 2;

/** Whole ratings that enclose `averages`. The minimum span keeps a small change looking small. */
function getAxisRange(averages: number[]): [number, number] {
  const belowLowest = Math.max(MIN_RATING, Math.ceil(Math.min(...averages)) - 1);
  const low = Math.min(belowLowest, MAX_RATING - MIN_AXIS_SPAN);
  const high = Math.max(Math.ceil(Math.max(...averages)), low + MIN_AXIS_SPAN);
  return [low, high];
}

function describeMonth(month: MonthStats): string {
  return `${formatMonthName(month)}: ${month.avg_rating === null ? 'no ratings' : formatRating(month.avg_rating)}`;
}

export function RatingTrendPanel({
  months,
  overallAverage,
}: {
  months: MonthStats[];
  overallAverage: number | null;
}) {
  const { colors } = useTheme();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const averages = months.flatMap((month) => month.avg_rating ?? []);
  if (averages.length === 0 || overallAverage === null) {
    return (
      <ChartPanel title="Rating trend">
        <Text color="textTertiary">No ratings in the last 12 months.</Text>
      </ChartPanel>
    );
  }

  const descriptions = months.map(describeMonth);
  const [low, high] = getAxisRange(averages);
  const ticks = [high, (low + high) / 2, low];
  const xRange: [number, number] = [-0.5, months.length - 0.5];
  // Victory leaves a gap where y is null.
  const points = months.map((month, index) => ({ x: index, y: month.avg_rating }));

  function renderTrend(width: number) {
    const layout = {
      standalone: false,
      width,
      height: CHART_HEIGHT,
      padding: { top: VERTICAL_PADDING, bottom: VERTICAL_PADDING },
      domain: { x: xRange, y: [low, high] satisfies [number, number] },
    };
    return (
      <>
        {ticks.map((y) => (
          <VictoryLine
            key={y}
            {...layout}
            data={xRange.map((x) => ({ x, y }))}
            groupComponent={<G />}
            style={{ data: { stroke: colors.divider, strokeWidth: 1 } }}
          />
        ))}
        <VictoryLine
          {...layout}
          data={points}
          groupComponent={<G />}
          style={{ data: { stroke: colors.chart, strokeWidth: 2.5, strokeLinejoin: 'round' } }}
        />
        <VictoryScatter
          {...layout}
          data={points.filter((point) => point.y !== null)}
          size={({ datum }) => (datum.x === selectedIndex ? 5 : 3)}
          style={{
            data: { fill: ({ datum }) => (datum.x === selectedIndex ? colors.text : colors.chart) },
          }}
        />
      </>
    );
  }

  return (
    <ChartPanel
      title="Rating trend"
      caption={
        selectedIndex === null
          ? `Average ${formatRating(overallAverage)}`
          : descriptions[selectedIndex]
      }
    >
      <Row gap="sm" align="flex-start">
        <Column aria-hidden align="flex-end" style={styles.axis}>
          {ticks.map((tick) => (
            <Text key={tick} variant="small" color="textTertiary" compact>
              {tick}
            </Text>
          ))}
        </Column>
        <Column fill gap="xs">
          <ChartFrame
            summary={joinLabels(...descriptions)}
            height={CHART_HEIGHT}
            columnCount={months.length}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
            renderChart={renderTrend}
          />
          <MonthAxis months={months} selectedIndex={selectedIndex} />
        </Column>
      </Row>
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  axis: { height: CHART_HEIGHT, justifyContent: 'space-between' },
});
