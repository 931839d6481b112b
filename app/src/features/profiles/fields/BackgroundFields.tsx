import { languageLabels } from '@expat/contract/labels/languages';
import { regionCode } from '@expat/contract/labels/regions';
import Earth from 'lucide-react-native/icons/earth';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { optionsOf, useCommonStrings, useLocale } from '../../../i18n';
import { Button, ChooseMany, PickerField, Sheet } from '../../../ui';
import { CityPickerField, useCity } from '../../geo';
import type { ProfileFieldsProps } from '../profile-form';
import { useStrings } from '../strings';
import { useProfileLabels } from '../use-profile-labels';
import { OptionalChoiceField } from './OptionalChoiceField';
import { RegionPickerSheet } from './RegionPickerSheet';

function HomeCityField({ control }: ProfileFieldsProps): ReactNode {
  const t = useStrings();
  const { city: detectedCity } = useCity();
  const { field, fieldState } = useController({ control, name: 'homeCity' });
  const { value, onChange } = field;

  useEffect(() => {
    if (!value && detectedCity) onChange(detectedCity);
  }, [value, detectedCity, onChange]);

  return (
    <CityPickerField
      label={t('homeCity')}
      hint={t('homeCityHint')}
      error={fieldState.error?.message}
      value={value}
      onChange={onChange}
    />
  );
}

function NationalityField({ control }: ProfileFieldsProps): ReactNode {
  const t = useStrings();
  const labels = useProfileLabels();
  const { field, fieldState } = useController({ control, name: 'nationality' });
  const [isOpen, setOpen] = useState(false);
  const localCode = regionCode.safeParse(useCity().city?.regionCode).data;
  const selectedCodes = field.value ? [field.value] : [];
  return (
    <>
      <PickerField
        label={t('nationality')}
        error={fieldState.error?.message}
        icon={Earth}
        placeholder={t('choose')}
        valueText={labels.formatRegions(selectedCodes)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <RegionPickerSheet
          selectedCodes={selectedCodes}
          suggestedCode={localCode}
          onSelect={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function LanguagesField({
  control,
  name,
}: ProfileFieldsProps & { name: 'languagesSpoken' | 'languagesLearning' }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const labels = useProfileLabels();
  const options = optionsOf(languageLabels, useLocale());
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setOpen] = useState(false);
  const closeSheet = (): void => setOpen(false);
  return (
    <>
      <PickerField
        label={t(name)}
        isOptional
        error={fieldState.error?.message}
        icon={Languages}
        placeholder={t('choose')}
        valueText={labels.formatLanguages(field.value)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t(name)}
          onClose={closeSheet}
          footer={<Button label={common('done')} onPress={closeSheet} />}
        >
          <ChooseMany label={t(name)} options={options} value={field.value} onChange={field.onChange} />
        </Sheet>
      )}
    </>
  );
}

export function BackgroundFields({ control }: ProfileFieldsProps): ReactNode {
  return (
    <>
      <HomeCityField control={control} />
      <OptionalChoiceField control={control} name="residency" />
      <NationalityField control={control} />
      <LanguagesField control={control} name="languagesSpoken" />
      <LanguagesField control={control} name="languagesLearning" />
    </>
  );
}
