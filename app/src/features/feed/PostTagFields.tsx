import type { CitySummary } from '@expat/contract/geo';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useCommonStrings } from '../../i18n';
import { Column } from '../../ui';
import { EventPickerField } from '../events';
import { CityPickerField } from '../geo';
import { VenuePickerField } from '../venues';
import type { PostDraft } from './post-draft';
import { useStrings } from './strings';

/** The city, venue and event of a post. The tags are always in the selected city. */
export function PostTagFields({ control }: { control: Control<PostDraft, unknown, unknown> }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const { field: city, fieldState: cityState } = useController({ control, name: 'city' });
  const { field: venue } = useController({ control, name: 'venue' });
  const { field: event } = useController({ control, name: 'event' });

  function setCity(selectedCity: CitySummary): void {
    if (selectedCity.id === city.value?.id) return;
    city.onChange(selectedCity);
    venue.onChange(null);
    event.onChange(null);
  }

  return (
    <Column gap="lg">
      <CityPickerField
        label={common('city')}
        value={city.value}
        error={cityState.error?.message}
        onChange={setCity}
      />
      <VenuePickerField
        label={common('place')}
        isOptional
        cityId={city.value?.id}
        value={venue.value}
        onChange={(selectedVenue) => {
          setCity(selectedVenue.city);
          venue.onChange(selectedVenue);
        }}
        onClear={() => venue.onChange(null)}
      />
      {city.value && (
        <EventPickerField
          label={t('event')}
          isOptional
          cityId={city.value.id}
          value={event.value}
          onChange={event.onChange}
        />
      )}
    </Column>
  );
}
