import type { ReportTargetType } from '@expat/contract/labels/reports';
import { type AppFeature, screen } from '../../navigation';
import { BlockedMembersScreen } from './BlockedMembersScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Report: { targetType: ReportTargetType; targetId: string };
    BlockedMembers: undefined;
  }
}

export const safetyFeature: AppFeature = {
  screens: [screen('BlockedMembers', BlockedMembersScreen, 'settings/blocked')],
};
