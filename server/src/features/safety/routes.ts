import { safety } from '@expat/contract/safety';
import type { Feature } from '../../platform/feature.ts';
import { action, read } from '../../platform/http/route.ts';
import { blockMember, selectBlockPage, unblockMember } from './blocks.ts';
import { createReport } from './reports.ts';

export const safetyFeature: Feature = {
  routes: [
    action(safety.createReport, createReport),
    action(safety.blockMember, blockMember),
    action(safety.unblockMember, unblockMember),
    read(safety.listBlocks, selectBlockPage),
  ],
};
