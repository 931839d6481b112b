import type { Locale } from '@expat/contract/core/fields';
import type { ComponentType } from 'react';

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  /** The value as the app words it, for platforms that show a button instead of a picker. */
  valueText: string;
  minimum?: Date;
  timeZone: string;
  locale: Locale;
  onChange: (value: Date) => void;
}

/** The platform's own picker. */
export type DateTimeInput = ComponentType<DateTimeInputProps>;
