import { type ReportTargetType, reportTargetType } from '@expat/contract/labels/reports';
import { type AppFeature, screen } from '../../navigation';
import { BlockedMembersScreen } from './BlockedMembersScreen';
import { ReportScreen } from './ReportScreen';
import { errors } from './strings';

declare module '../../navigation/routes' {
  interface Routes {
    Report: { targetType: ReportTargetType; targetId: string };
    BlockedMembers: undefined;
  }
}

export const safetyFeature: AppFeature = {
  errors,
  screens: [
    screen('Report', ReportScreen, `report/:targetType(${reportTargetType.options.join('|')})/:targetId`),
    screen('BlockedMembers', BlockedMembersScreen, 'settings/blocked'),
  ],
};
