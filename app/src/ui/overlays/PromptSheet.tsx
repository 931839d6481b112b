import type { ReactNode } from 'react';
import { z } from 'zod';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { FormText } from '../forms/FormText';
import { useSchemaForm } from '../forms/use-schema-form';
import { Sheet } from './Sheet';

interface PromptSheetProps {
  title: string;
  message: string;
  fieldLabel: string;
  schema: z.ZodType<string, string>;
  confirmLabel: string;
  isBusy: boolean;
  onConfirm: (text: string) => void;
  onClose: () => void;
}

/** A confirmation that also needs one line of text. */
export function PromptSheet(props: PromptSheetProps): ReactNode {
  const form = useSchemaForm(z.object({ text: props.schema }), { text: '' });
  const handleConfirm = (): void => void form.handleSubmit(({ text }) => props.onConfirm(text))();

  return (
    <Sheet
      title={props.title}
      onClose={props.onClose}
      footer={<Button label={props.confirmLabel} isBusy={props.isBusy} onPress={handleConfirm} />}
    >
      <Text tone="muted">{props.message}</Text>
      <FormText control={form.control} name="text" label={props.fieldLabel} autoFocus />
    </Sheet>
  );
}
