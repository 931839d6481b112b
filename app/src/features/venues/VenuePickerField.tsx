import type { VenueWithCity } from '@expat/contract/venues';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useLocale } from '../../i18n';
import { Button, Column, type FieldProps, PickerField, Row } from '../../ui';
import { useStrings } from './strings';
import { formatReadableName, type NamedVenue } from './venue-names';
import { VenuePickerSheet, type VenuePickerSheetProps } from './VenuePickerSheet';

interface VenuePickerFieldProps extends FieldProps, Pick<VenuePickerSheetProps, 'cityId' | 'suggestions'> {
  value: NamedVenue | null | undefined;
  onChange: (venue: VenueWithCity) => void;
  /** Adds a button that removes the selected venue. */
  onClear?: () => void;
}

export function VenuePickerField({
  value,
  onChange,
  onClear,
  cityId,
  suggestions,
  ...field
}: VenuePickerFieldProps): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const [isOpen, setOpen] = useState(false);
  return (
    <Column>
      <PickerField
        {...field}
        icon={MapPin}
        valueText={value && formatReadableName(value, locale)}
        placeholder={t('chooseVenue')}
        onPress={() => setOpen(true)}
      />
      {value && onClear && (
        <Row justify="flex-end">
          <Button variant="plain" label={t('removeVenue')} onPress={onClear} />
        </Row>
      )}
      {isOpen && (
        <VenuePickerSheet
          cityId={cityId}
          suggestions={suggestions}
          onSelect={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Column>
  );
}
