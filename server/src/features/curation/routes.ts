import { curation } from '@expat/contract/curation';
import type { Feature } from '../../platform/feature.ts';
import { action, read } from '../../platform/http/route.ts';
import { setVenueClosed, updateVenue, verifyVenue } from './edit-venue.ts';
import { mergeVenue } from './merge-venue.ts';
import { selectEditableVenue, selectQueuePage } from './queries.ts';

export const curationFeature: Feature = {
  routes: [
    read(curation.listQueue, selectQueuePage),
    read(curation.getVenue, selectEditableVenue),
    action(curation.updateVenue, updateVenue),
    action(curation.verifyVenue, verifyVenue),
    action(curation.setVenueClosed, setVenueClosed),
    action(curation.mergeVenue, mergeVenue),
  ],
};
