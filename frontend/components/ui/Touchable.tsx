import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { TOUCH_TARGET } from '@/theme/metrics';

export type TouchableProps = Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn'
> & {
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** For a control that shows `title`, which is also its default label. */
export type TitledControlProps = Omit<TouchableProps, 'label'> & { title: string; label?: string };

/** The base of every control: a role, a label, a 44-point target and pressed feedback. */
export function Touchable({ label, role = 'button', style, onPress, ...props }: TouchableProps) {
  const pressHandlers = useDoubleTapGuard(label, onPress);
  return (
    <Pressable
      // iOS has no trait for a tab, and VoiceOver would read it as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressHandlers}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
