import { type SavedVenue, venues } from '@expat/contract/venues';
import { useMutation } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ComponentProps, ReactNode } from 'react';
import { useServices } from '../../data';
import { useErrorText, useLocale } from '../../i18n';
import { IconButton, toast } from '../../ui';
import { savedVenueIdsAtom } from './saved-venues';
import { useStrings } from './strings';
import { getVenueName, type NamedVenue } from './venue-names';

interface SaveVenueButtonProps extends Pick<ComponentProps<typeof IconButton>, 'ground' | 'style'> {
  venue: NamedVenue & { id: string };
}

export function SaveVenueButton({ venue, ...button }: SaveVenueButtonProps): ReactNode {
  const t = useStrings();
  const errorText = useErrorText();
  const name = getVenueName(venue, useLocale());
  const { api, cache } = useServices();
  const savedIds = useAtomValue(savedVenueIdsAtom);
  const venueId = venue.id;

  const toggle = useMutation({
    // Mutations of one scope run in order, so the last of several quick taps wins.
    scope: { id: `save ${venueId}` },
    async mutationFn(shouldSave: boolean): Promise<SavedVenue[]> {
      if (shouldSave) return [await api.call(venues.saveVenue, { venueId })];
      await api.call(venues.unsaveVenue, { venueId });
      return [];
    },
    onSuccess(added) {
      cache.update(venues.listSaved, (items) => [
        ...added,
        ...items.filter((item) => item.venue.id !== venueId),
      ]);
      cache.refresh(venues.listSaved);
    },
    onError: (error) => toast.error(errorText(error)),
  });
  const isSaved = toggle.isPending ? toggle.variables : savedIds.has(venueId);

  return (
    <IconButton
      {...button}
      icon={Bookmark}
      label={t(isSaved ? 'unsaveVenue' : 'saveVenue', { name })}
      tone={isSaved ? 'brand' : undefined}
      isFilled={isSaved}
      onPress={() => toggle.mutate(!isSaved)}
    />
  );
}
