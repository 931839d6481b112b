import { gender, profileLimits } from '@expat/contract/profiles';
import Stamp from 'lucide-react-native/icons/stamp';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { ChooseMany, Column, Field, FormText, PickerField, toggled } from '../../../ui';
import { PassportStamps } from '../PassportStamps';
import type { ProfileFieldsProps } from '../profile-form';
import { useStrings } from '../strings';
import { RegionPickerSheet } from './RegionPickerSheet';
import { StatusField } from './StatusField';

function CountriesField({ control }: ProfileFieldsProps): ReactNode {
  const t = useStrings();
  const { value: codes, onChange } = useController({ control, name: 'countriesVisited' }).field;
  const [isOpen, setOpen] = useState(false);
  return (
    <Column gap="lg">
      <PickerField
        label={t('countriesVisited')}
        isOptional
        icon={Stamp}
        placeholder={t('choose')}
        valueText={codes.length > 0 ? t('chosenCount', { count: codes.length }) : null}
        onPress={() => setOpen(true)}
      />
      {codes.length > 0 && <PassportStamps codes={codes} />}
      {isOpen && (
        <RegionPickerSheet
          isMultiple
          selectedCodes={codes}
          onSelect={(code) => onChange(toggled(codes, code))}
          onClose={() => setOpen(false)}
        />
      )}
    </Column>
  );
}

export function MeetingFields({ control }: ProfileFieldsProps): ReactNode {
  const t = useStrings();
  const { field: status } = useController({ control, name: 'status' });
  const { field: gendersShown } = useController({ control, name: 'gendersShown' });
  return (
    <>
      <StatusField value={status.value} onChange={status.onChange} />
      {status.value === 'dating' && (
        <Field label={t('gendersShown')} hint={t('gendersShownHint')} isOptional>
          <ChooseMany
            label={t('gendersShown')}
            options={gender.options.map((value) => ({ value, label: t(`${value}Plural`) }))}
            value={gendersShown.value}
            onChange={gendersShown.onChange}
          />
        </Field>
      )}
      <FormText
        control={control}
        name="bio"
        label={t('bio')}
        placeholder={t('bioPlaceholder')}
        limit={profileLimits.maxBioLength}
        isOptional
        multiline
      />
      <CountriesField control={control} />
    </>
  );
}
