import type { City, CitySummary } from '@expat/contract/geo';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useCommonStrings, useLocale } from '../../i18n';
import { Chip } from '../../ui';
import { CityPickerSheet, formatCityName } from '../geo';
import { useStrings } from './strings';

interface CityScopeChipProps {
  /** Null is worldwide. Undefined is a city whose name is not known. */
  city: CitySummary | null | undefined;
  onChange: (city: City | null) => void;
}

/** Shows and changes where a search looks. */
export function CityScopeChip({ city, onChange }: CityScopeChipProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const locale = useLocale();
  const [isOpen, setOpen] = useState(false);
  const fallbackLabel = city === null ? common('worldwide') : t('changeCity');
  const label = city ? formatCityName(city, locale) : fallbackLabel;
  return (
    <>
      <Chip icon={ChevronDown} label={label} onPress={() => setOpen(true)} />
      {isOpen && (
        <CityPickerSheet
          onSelect={(selected) => onChange(selected)}
          onSelectWorldwide={() => onChange(null)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
