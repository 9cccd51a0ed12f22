import { View } from 'react-native';

import { radii } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/theme';

export function Meter({ label, value, max }: { label: string; value: number; max: number }) {
  const styles = useStyles(themedStyles);
  const percent = Math.min(100, (value / Math.max(max, 1)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      {value > 0 && <View style={[styles.fill, { width: `${percent}%` }]} />}
    </View>
  );
}

const METER_HEIGHT = 6;

const themedStyles = createThemedStyles((colors) => ({
  track: { height: METER_HEIGHT, borderRadius: radii.full, backgroundColor: colors.raised },
  fill: {
    flex: 1,
    minWidth: METER_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.chart,
  },
}));
