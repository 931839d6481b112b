import { members } from '@expat/contract/members';
import type { Feature } from '../../platform/feature.ts';
import { read } from '../../platform/http/route.ts';
import { selectMemberPage } from './member-page.ts';

export const membersFeature: Feature = { routes: [read(members.getMember, selectMemberPage)] };
