import { venues } from '@expat/contract/venues';
import type { Feature } from '../../platform/feature.ts';
import { action, read } from '../../platform/http/route.ts';
import { createVenue } from './create-venue.ts';
import { selectVenue } from './get-venue.ts';
import { saveVenue, selectSavedVenues, unsaveVenue } from './saved-venues.ts';

export const venuesFeature: Feature = {
  routes: [
    read(venues.get, ({ sql }, { venueId }, viewer) => selectVenue(sql, venueId, viewer.id)),
    action(venues.createVenue, createVenue),
    read(venues.listSaved, selectSavedVenues),
    action(venues.saveVenue, saveVenue),
    action(venues.unsaveVenue, unsaveVenue),
  ],
};
