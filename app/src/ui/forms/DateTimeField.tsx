import type { ReactNode } from 'react';
import { useCommonStrings } from '../../i18n/common';
import { useFormat } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useDevice } from '../../ports/device';
import { Row } from '../layout/stacks';
import { Field, type FieldProps } from './Field';

interface DateTimeFieldProps extends FieldProps {
  /** An ISO instant. */
  value: string;
  onChange: (value: string) => void;
  /** The zone in which it is entered and shown. */
  timeZone: string;
  minimum?: Date;
  isDateOnly?: boolean;
}

export function DateTimeField({
  value,
  onChange,
  timeZone,
  minimum,
  isDateOnly,
  ...field
}: DateTimeFieldProps): ReactNode {
  const { DateTimeInput } = useDevice();
  const t = useCommonStrings();
  const format = useFormat();
  const locale = useLocale();
  const modes = isDateOnly ? (['date'] as const) : (['date', 'time'] as const);

  return (
    <Field {...field}>
      <Row wraps>
        {modes.map((mode) => (
          <DateTimeInput
            key={mode}
            label={isDateOnly ? field.label : `${field.label}: ${t(mode)}`}
            mode={mode}
            value={new Date(value)}
            valueText={format[mode](value, timeZone)}
            minimum={minimum}
            timeZone={timeZone}
            locale={locale}
            onChange={(picked) => onChange(picked.toISOString())}
          />
        ))}
      </Row>
    </Field>
  );
}
