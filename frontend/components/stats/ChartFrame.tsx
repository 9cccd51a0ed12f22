import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

export type ChartSelection = {
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
};

type Props = ChartSelection & {
  /** What a screen reader says in place of the chart. */
  summary: string;
  height: number;
  columnCount: number;
  renderChart: (width: number) => ReactNode;
};

/** Measures a chart's width and turns a tap into the index of a column. */
export function ChartFrame({
  summary,
  height,
  columnCount,
  selectedIndex,
  onSelect,
  renderChart,
}: Props) {
  const [width, setWidth] = useState(0);

  function selectColumn({ nativeEvent }: GestureResponderEvent) {
    const index = Math.floor((nativeEvent.locationX / width) * columnCount);
    const isInside = index >= 0 && index < columnCount;
    onSelect(isInside && index !== selectedIndex ? index : null);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectColumn}
      style={{ height }}
    >
      {width > 0 && (
        <View aria-hidden style={styles.drawing}>
          <Svg width={width} height={height}>
            {renderChart(width)}
          </Svg>
        </View>
      )}
    </View>
  );
}

// locationX is relative to the touched view, so the drawing must not receive touches.
const styles = StyleSheet.create({ drawing: { position: 'absolute', pointerEvents: 'none' } });
