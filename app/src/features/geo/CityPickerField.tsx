import type { City, CitySummary } from '@expat/contract/geo';
import Building from 'lucide-react-native/icons/building';
import { type ReactNode, useState } from 'react';
import { useCommonStrings, useLocale } from '../../i18n';
import { type FieldProps, PickerField } from '../../ui';
import { formatCityName } from './city-name';
import { CityPickerSheet } from './CityPickerSheet';

interface CityPickerFieldProps extends FieldProps {
  value: CitySummary | null | undefined;
  onChange: (city: City) => void;
}

export function CityPickerField({ value, onChange, ...field }: CityPickerFieldProps): ReactNode {
  const common = useCommonStrings();
  const locale = useLocale();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon={Building}
        valueText={value && formatCityName(value, locale)}
        placeholder={common('chooseCity')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <CityPickerSheet onSelect={(city) => onChange(city)} onClose={() => setOpen(false)} />}
    </>
  );
}
