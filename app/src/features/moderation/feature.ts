import { type AppFeature, screen } from '../../navigation';
import { ActionLogScreen } from './ActionLogScreen';
import { CaseScreen } from './CaseScreen';
import { MemberSearchScreen } from './MemberSearchScreen';
import { ModerationScreen } from './ModerationScreen';
import { errors } from './strings';

declare module '../../navigation/routes' {
  interface Routes {
    Moderation: undefined;
    ModerationCase: { caseId: string };
    MemberSearch: undefined;
    ActionLog: undefined;
  }
}

export const moderationFeature: AppFeature = {
  screens: [
    screen('Moderation', ModerationScreen, 'moderation'),
    screen('ModerationCase', CaseScreen, 'moderation/cases/:caseId'),
    screen('MemberSearch', MemberSearchScreen, 'moderation/members'),
    screen('ActionLog', ActionLogScreen, 'moderation/log'),
  ],
  errors,
};
