import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, radii } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/theme';

import { FieldRow, type FieldRowProps } from './FieldRow';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

type Props = Omit<FieldRowProps, 'children'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, because the platform's own is smaller than a touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: Props) {
  const styles = useStyles(themedStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.fast }) }],
  }));
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <FieldRow {...rowProps}>
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      </FieldRow>
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  track: { padding: 2, borderRadius: radii.full, backgroundColor: colors.inputBorder },
  checkedTrack: { backgroundColor: colors.switchTrack },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    borderRadius: radii.full,
    backgroundColor: colors.controlThumb,
  },
}));
