import { storyLimits } from '@expat/contract/stories';
import type { VenueSummary } from '@expat/contract/venues';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useLocale } from '../../../i18n';
import { Chip, Column, Field, IconButton, ListRow, Row } from '../../../ui';
import { getVenueName, VenuePickerSheet } from '../../venues';
import { useStrings } from '../strings';

interface VenueTagsFieldProps {
  value: VenueSummary[];
  onChange: (venues: VenueSummary[]) => void;
}

export function VenueTagsField({ value: venues, onChange }: VenueTagsFieldProps): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const [isPickerOpen, setPickerOpen] = useState(false);
  const isFull = venues.length >= storyLimits.venueCount;
  const omitVenue = (venueId: string): VenueSummary[] => venues.filter(({ id }) => id !== venueId);

  return (
    <Field
      label={t('venues')}
      hint={isFull ? t('venueLimit', { max: storyLimits.venueCount }) : undefined}
      isOptional
    >
      <Column>
        {venues.map((venue) => {
          const name = getVenueName(venue, locale);
          return (
            <ListRow
              key={venue.id}
              icon={MapPin}
              title={name}
              trailing={
                <IconButton
                  icon={X}
                  label={t('removeVenue', { name })}
                  tone="muted"
                  onPress={() => onChange(omitVenue(venue.id))}
                />
              }
            />
          );
        })}
        {!isFull && (
          <Row>
            <Chip label={t('tagVenue')} icon={Plus} onPress={() => setPickerOpen(true)} />
          </Row>
        )}
      </Column>
      {isPickerOpen && (
        <VenuePickerSheet
          onSelect={(venue) => onChange([...omitVenue(venue.id), venue])}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </Field>
  );
}
