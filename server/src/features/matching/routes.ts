import { matching } from '@expat/contract/matching';
import type { Feature } from '../../platform/feature.ts';
import { action } from '../../platform/http/route.ts';
import { endMatch } from './end-match.ts';

export const matchingFeature: Feature = { routes: [action(matching.endMatch, endMatch)] };
