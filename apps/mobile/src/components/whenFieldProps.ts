import type { FieldWords } from './Field.tsx';

export type WhenFieldProps = FieldWords &
  Readonly<{
    /** A `day` is YYYY-MM-DD with no zone; a `time` is ISO 8601, shown in the device's zone. */
    kind: 'day' | 'time';
    value: string | null;
    onChange(value: string): void;
    /** The first day that can be picked. */
    earliestDay?: string;
    disabled?: boolean;
  }>;
