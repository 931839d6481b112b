import { classifyAge, profileLimits } from '@expat/contract/profiles';
import type { ReactNode } from 'react';
import { Controller, useController, useWatch } from 'react-hook-form';
import { useServices } from '../../../data';
import { useCommonStrings } from '../../../i18n';
import { ChooseOne, Field, FormText } from '../../../ui';
import { PhotosField } from '../../media';
import { parseBirthYear, type ProfileFieldsProps } from '../profile-form';
import { useStrings } from '../strings';
import { OptionalChoiceField } from './OptionalChoiceField';

function BirthdayField({ control }: ProfileFieldsProps): ReactNode {
  const t = useStrings();
  const { connection } = useServices();
  const birthYear = parseBirthYear(useWatch({ control, name: 'birthYear' }));
  const { field, fieldState } = useController({ control, name: 'hasHad18thBirthday' });
  if (classifyAge(birthYear, new Date(connection.now())) !== 'ambiguous') return null;

  const options = [
    { value: true, label: t('yes') },
    { value: false, label: t('notYet') },
  ];
  return (
    <Field label={t('birthdayQuestion')} error={fieldState.error?.message}>
      <ChooseOne
        label={t('birthdayQuestion')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function BasicsFields({ control }: ProfileFieldsProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  return (
    <>
      <Controller
        control={control}
        name="photos"
        render={({ field, fieldState }) => (
          <PhotosField
            label={common('photos')}
            hint={t('photosHint')}
            error={fieldState.error?.message}
            most={profileLimits.maxPhotos}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormText
        control={control}
        name="displayName"
        label={t('displayName')}
        limit={profileLimits.maxNameLength}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="birthYear"
        label={t('birthYear')}
        hint={t('birthYearHint')}
        inputMode="numeric"
      />
      <BirthdayField control={control} />
      <OptionalChoiceField control={control} name="gender" />
    </>
  );
}
