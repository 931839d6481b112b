import type { GuideKind } from '@expat/contract/guides';
import { type AppFeature, screen } from '../../navigation';
import { CityGuidesScreen } from './CityGuidesScreen';
import { guideDraftKind } from './guide-draft';
import { GuideEditorScreen } from './GuideEditorScreen';
import { GuideMapScreen } from './GuideMapScreen';
import { GuideScreen } from './GuideScreen';
import { MyGuidesScreen } from './MyGuidesScreen';
import { errors } from './strings';

declare module '../../navigation/routes' {
  interface Routes {
    Guide: { guideId: string };
    GuideMap: { guideId: string };
    GuideEditor: { guideId?: string; draftId?: string } | undefined;
    CityGuides: { cityId: number; kind: GuideKind };
    MyGuides: undefined;
  }
}

export const guidesFeature: AppFeature = {
  screens: [
    screen('Guide', GuideScreen, 'guides/:guideId'),
    screen('GuideMap', GuideMapScreen, 'guides/:guideId/map'),
    screen('GuideEditor', GuideEditorScreen, 'guide-editor'),
    screen('CityGuides', CityGuidesScreen, 'cities/:cityId/guides/:kind'),
    screen('MyGuides', MyGuidesScreen, 'my-guides'),
  ],
  draftKinds: [guideDraftKind],
  errors,
};
