import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { CSSProperties, ReactElement } from 'react';

import { typography } from '../theme/typography.ts';
import { usePalette } from '../theme/usePalette.tsx';
import { Field, fieldBox } from './Field.tsx';
import type { WhenFieldProps } from './whenFieldProps.ts';

export function WhenField({
  kind,
  value,
  onChange,
  earliestDay,
  disabled,
  ...words
}: WhenFieldProps): ReactElement {
  const palette = usePalette();
  const { paddingHorizontal, ...box } = fieldBox(palette, words.error);
  const style = {
    ...box,
    paddingInline: paddingHorizontal,
    boxSizing: 'border-box',
    borderStyle: 'solid',
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: palette.text,
    colorScheme: palette.isDark ? 'dark' : 'light',
  };
  return (
    <Field {...words}>
      <input
        aria-label={words.label}
        type={kind === 'day' ? 'date' : 'datetime-local'}
        min={earliestDay}
        max={kind === 'day' ? '9999-12-31' : '9999-12-31T23:59'}
        disabled={disabled}
        value={
          value && kind === 'time' ? format(parseISO(value), "yyyy-MM-dd'T'HH:mm") : (value ?? '')
        }
        // A half-typed date reads as empty, and is no change yet.
        onChange={({ target }) =>
          target.value &&
          onChange(kind === 'day' ? target.value : parseISO(target.value).toISOString())
        }
        style={style as CSSProperties}
      />
    </Field>
  );
}
