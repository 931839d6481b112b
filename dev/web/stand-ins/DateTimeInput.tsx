import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import type { DateTimeInputProps } from '../../../app/src/ports/date-time-input';
import { radius, space, usePalette } from '../../../app/src/ui';

export function DateTimeInput({
  label,
  mode,
  value,
  minimum,
  timeZone: zone,
  onChange,
}: DateTimeInputProps): ReactNode {
  const { ink, inset, outline } = usePalette();
  const local = DateTime.fromJSDate(value, { zone });
  const parts = { date: local.toFormat('yyyy-MM-dd'), time: local.toFormat('HH:mm') };

  function change(entered: string): void {
    const { date, time }: typeof parts = { ...parts, [mode]: entered };
    const picked = DateTime.fromISO(`${date}T${time}`, { zone });
    if (picked.isValid) onChange(picked.toJSDate());
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={parts[mode]}
      min={
        minimum && mode === 'date' ? DateTime.fromJSDate(minimum, { zone }).toFormat('yyyy-MM-dd') : undefined
      }
      onChange={({ target }) => change(target.value)}
      style={{
        padding: space.md,
        border: `1px solid ${outline}`,
        borderRadius: radius.field,
        background: inset,
        color: ink,
        font: '16px system-ui',
      }}
    />
  );
}
