import { points } from '@expat/contract/points';
import type { Feature } from '../../platform/feature.ts';
import { read } from '../../platform/http/route.ts';
import { selectLeaderboard } from './leaderboard.ts';
import { rebuildRankCheckpointsJob } from './rank-checkpoints.ts';
import { recordWinnersJob } from './record-winners.ts';

export const pointsFeature: Feature = {
  routes: [read(points.getLeaderboard, (ctx, _input, viewer) => selectLeaderboard(ctx, viewer.id))],
  jobs: [rebuildRankCheckpointsJob, recordWinnersJob],
};
