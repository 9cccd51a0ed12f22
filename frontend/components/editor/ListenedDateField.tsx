import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FieldRow } from '@/components/ui/FieldRow';
import { MIN_LISTENED_ON } from '@/services/api/limits';
import { useDependencies } from '@/services/platform/dependencies';
import { useToday } from '@/stores/clockStore';
import { CalendarIcon, RotateCcwIcon } from '@/theme/icons';
import { iconSizes, spacing } from '@/theme/metrics';
import { formatDay, formatIsoDate } from '@/utils/dates';

type Props = { value: string; onChange: (isoDate: string) => void; hasLog: boolean };

export function ListenedDateField({ value, onChange, hasLog }: Props) {
  const { DatePicker } = useDependencies();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const day = formatDay(value, today);

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <>
      <FieldRow icon={CalendarIcon} title="Listened">
        <Chip
          title={day}
          label={`Listened date, ${day}`}
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
        />
      </FieldRow>
      {isPickerOpen && (
        <DatePicker
          value={parseISO(value)}
          minimumDate={parseISO(MIN_LISTENED_ON)}
          maximumDate={parseISO(today)}
          onSelect={(date) => onChange(formatIsoDate(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {hasLog && value < today && (
        <Chip
          icon={RotateCcwIcon}
          title="Listened again today"
          onPress={() => onChange(today)}
          style={styles.relisten}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  relisten: {
    alignSelf: 'flex-start',
    marginLeft: iconSizes.md + spacing.md,
    marginTop: -spacing.sm,
    marginBottom: spacing.sm,
  },
});
