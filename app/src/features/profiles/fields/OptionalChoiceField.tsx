import { gender, residency } from '@expat/contract/profiles';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChooseOne, Field } from '../../../ui';
import type { ProfileFieldsProps } from '../profile-form';
import { useStrings } from '../strings';

const choices = { gender: gender.options, residency: residency.options };

/** Pressing the selected option clears it. */
export function OptionalChoiceField({
  control,
  name,
}: ProfileFieldsProps & { name: keyof typeof choices }): ReactNode {
  const t = useStrings();
  const { field } = useController({ control, name });
  const options = choices[name].map((value) => ({ value, label: t(value) }));
  return (
    <Field label={t(name)} isOptional>
      <ChooseOne
        label={t(name)}
        options={options}
        value={field.value}
        onChange={(value) => field.onChange(value === field.value ? null : value)}
      />
    </Field>
  );
}
