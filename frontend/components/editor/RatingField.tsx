import Slider from '@react-native-community/slider';
import { selectionAsync } from 'expo-haptics';
import { type AccessibilityActionEvent, StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { MAX_RATING, MIN_RATING, RATING_STEP } from '@/services/api/limits';
import { snapRating } from '@/services/logs/ratings';
import { MinusIcon, PlusIcon } from '@/theme/icons';
import { spacing, TOUCH_TARGET } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { textVariants } from '@/theme/typography';
import { formatRating } from '@/utils/format';

// The rating that the step buttons give to an unrated log.
const FIRST_RATING = 7;
const SCALE_LABELS = Array.from({ length: MAX_RATING }, (_, index) => MIN_RATING + index);

type Props = { value: number | null; onChange: (rating: number | null) => void };

export function RatingField({ value, onChange }: Props) {
  const { colors, scheme } = useTheme();
  const ratedThumbColor = scheme === 'dark' ? colors.controlThumb : colors.chart;

  function selectRating(position: number) {
    const rating = snapRating(position);
    if (rating === value) return;
    void selectionAsync();
    onChange(rating);
  }

  function stepRating(direction: 1 | -1) {
    selectRating(value === null ? FIRST_RATING : value + direction * RATING_STEP);
  }

  return (
    <Panel style={styles.panel}>
      <Row spaceBetween style={styles.heading}>
        <Text variant="label" color="textSecondary" aria-hidden>
          Rating
        </Text>
        {value !== null && (
          <TextButton
            title="Clear"
            label="Clear rating"
            onPress={() => onChange(null)}
            style={styles.clear}
          />
        )}
      </Row>
      <Row gap="sm" style={styles.stepper}>
        <IconButton
          icon={MinusIcon}
          background="divider"
          label="Lower rating"
          disabled={value === MIN_RATING}
          onPress={() => stepRating(-1)}
        />
        <Column align="center" aria-hidden style={styles.value}>
          {value === null ? (
            <Text variant="heading" color="textTertiary" compact>
              No rating
            </Text>
          ) : (
            <Text variant="hero" tabular compact>
              {formatRating(value)}
            </Text>
          )}
        </Column>
        <IconButton
          icon={PlusIcon}
          background="divider"
          label="Raise rating"
          disabled={value === MAX_RATING}
          onPress={() => stepRating(1)}
        />
      </Row>
      {/* The native slider announces a percentage and has no empty value, so this view provides the accessibility value. */}
      <Column
        accessible
        // role="slider" sets no trait on iOS, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label="Rating"
        aria-valuetext={value === null ? 'No rating' : formatRating(value)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }: AccessibilityActionEvent) =>
          stepRating(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
      >
        <Column aria-hidden>
          <Slider
            value={value ?? MIN_RATING}
            minimumValue={MIN_RATING}
            maximumValue={MAX_RATING}
            step={RATING_STEP}
            tapToSeek
            onValueChange={selectRating}
            onSlidingComplete={selectRating}
            minimumTrackTintColor={colors.chart}
            maximumTrackTintColor={colors.divider}
            thumbTintColor={value === null ? colors.textTertiary : ratedThumbColor}
            style={styles.slider}
          />
          <Row spaceBetween>
            {SCALE_LABELS.map((label) => (
              <Text
                key={label}
                variant="small"
                color="textTertiary"
                centered
                compact
                style={styles.scaleLabel}
              >
                {label}
              </Text>
            ))}
          </Row>
        </Column>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: 0, paddingBottom: spacing.md },
  heading: { minHeight: TOUCH_TARGET },
  clear: { alignItems: 'flex-end' },
  stepper: { justifyContent: 'center' },
  value: { minWidth: 124, minHeight: textVariants.hero.lineHeight, justifyContent: 'center' },
  slider: { height: TOUCH_TARGET },
  scaleLabel: { width: 20 },
});
