import { gender, residency } from '@expat/contract/profiles';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChooseOne, Field } from '../../../ui';
import type { ProfileFieldsProps } from '../profile-form';
import { useStrings } from '../strings';

const choices = { gender: gender.options, residency: residency.options };

export function OptionalChoiceField({
  control,
  name,
}: ProfileFieldsProps & { name: keyof typeof choices }): ReactNode {
  const t = useStrings();
  const { field } = useController({ control, name });
  const options = [...choices[name], null].map((value) => ({ value, label: t(value ?? 'unspecified') }));
  return (
    <Field label={t(name)} isOptional>
      <ChooseOne label={t(name)} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
