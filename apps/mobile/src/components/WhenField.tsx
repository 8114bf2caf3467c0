import { formatDay, formatTime, localDay } from '@audit/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { usePalette } from '../theme/usePalette.tsx';
import { Button } from './Button.tsx';
import { PickerField } from './Field.tsx';
import { Sheet } from './Sheet.tsx';
import type { WhenFieldProps } from './whenFieldProps.ts';

export function WhenField({
  kind,
  value,
  onChange,
  earliestDay,
  ...field
}: WhenFieldProps): ReactElement {
  const { isDark, tones } = usePalette();
  const [picking, setPicking] = useState<Date | null>(null);
  const minimumDate = earliestDay ? parseISO(earliestDay) : undefined;
  const choose = (date: Date): void =>
    onChange(kind === 'day' ? localDay(date) : date.toISOString());

  function open(): void {
    const current = value ? parseISO(value) : new Date();
    const start = minimumDate && current < minimumDate ? minimumDate : current;
    if (Platform.OS !== 'android') return setPicking(start);
    // Android has no dialog for both, so the time follows the day.
    const askTime = (day: Date): void =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: day,
        is24Hour: true,
        onValueChange: (_event, time) => choose(time),
      });
    DateTimePickerAndroid.open({
      mode: 'date',
      value: start,
      minimumDate,
      onValueChange: (_event, day) => (kind === 'day' ? choose(day) : askTime(day)),
    });
  }

  const shown = value && (kind === 'day' ? formatDay(value) : formatTime(value));
  return (
    <>
      <PickerField {...field} icon="calendar" value={shown} onPress={open} />
      {picking && (
        <Sheet visible title={field.label} onClose={() => setPicking(null)}>
          <DateTimePicker
            mode={kind === 'day' ? 'date' : 'datetime'}
            display="inline"
            value={picking}
            minimumDate={minimumDate}
            accentColor={tones.accent.ink}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, date) => setPicking(date)}
          />
          <Button
            label="Done"
            onPress={() => {
              choose(picking);
              setPicking(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
