import { discover } from '@expat/contract/discover';
import { guides } from '@expat/contract/guides';
import { type DraftKind, isLocal } from '../../data';
import { buildGuideContent, type GuideForm } from './guide-form';

/** The slot of an unpublished guide. The slot of an edit is the guide's id. */
export const newGuideSlot = 'new';

export const guideDraftKind: DraftKind<GuideForm> = {
  name: 'guide',
  label: { en: 'List or guide', zh: '清单或攻略' },
  sentText: { en: 'Your list or guide was sent', zh: '清单或攻略已发布' },
  summarise: ({ title }) => [title.en, title.zh].filter(Boolean).join(' · '),
  attachments: ({ cover }) => cover.filter(isLocal),
  send: (api, { id, slot, content }) =>
    slot === newGuideSlot
      ? api.call(guides.createGuide, { id, ...buildGuideContent(content) })
      : api.call(guides.updateGuide, { guideId: slot, revisionId: id, ...buildGuideContent(content) }),
  refreshes: [
    guides.getGuide,
    guides.listByCity,
    guides.listManaged,
    discover.getCityPage,
    discover.getVenuePage,
  ],
  openComposer: (navigation, { id, slot }) =>
    navigation.navigate('GuideEditor', { draftId: id, ...(slot !== newGuideSlot && { guideId: slot }) }),
};
