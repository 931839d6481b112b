import { matching } from '@expat/contract/matching';
import type { Feature } from '../../platform/feature.ts';
import { action, precompiledRead, read } from '../../platform/http/route.ts';
import { deleteExpiredRowsJob } from './clean-up.ts';
import { endMatch } from './end-match.ts';
import { selectMetTonight, setMetTonightJoined } from './met-tonight.ts';
import { recordDecision } from './record-decision.ts';
import { selectStack } from './stack.ts';
import { deleteTrip, saveTrip, selectTrips } from './trips.ts';

export const matchingFeature: Feature = {
  routes: [
    precompiledRead(matching.getStack, selectStack),
    action(matching.recordDecision, recordDecision),
    action(matching.endMatch, endMatch),
    read(matching.getMetTonight, selectMetTonight),
    action(matching.setMetTonightJoined, setMetTonightJoined),
    read(matching.listTrips, (ctx, _input, viewer) => selectTrips(ctx, viewer.id)),
    action(matching.saveTrip, saveTrip),
    action(matching.deleteTrip, deleteTrip),
  ],
  jobs: [deleteExpiredRowsJob],
};
