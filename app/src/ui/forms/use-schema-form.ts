import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useIssueText } from '../../i18n/validation';

/** A form that obeys a schema built from the contract's, and words its faults in the member's language. */
export function useSchemaForm<Values extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values, unknown, Checked> {
  const error = useIssueText();
  return useForm<Values, unknown, Checked>({ defaultValues, resolver: zodResolver(schema, { error }) });
}
