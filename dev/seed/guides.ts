import type { Bilingual } from '@expat/contract/core/fields';
import { type GuideContent, guides } from '@expat/contract/guides';
import type { PartnerKind } from '@expat/contract/labels/partners';
import { type CastName, demoCities } from './cast.ts';
import guideData from './data/guides.json' with { type: 'json' };
import { type DemoVenueKey, demoVenues } from './demo-venues.ts';
import type { Demo } from './demo.ts';
import { type SceneName, uploadSceneImage } from './illustrations/index.ts';

interface DemoGuide extends Pick<GuideContent, 'kind' | 'title' | 'body'> {
  id: string;
  author: CastName;
  city: keyof typeof demoCities;
  daysAgo: number;
  cover: [scene: SceneName, variant: number];
  partnerKinds: PartnerKind[];
  entries: { venue: DemoVenueKey; note: Bilingual }[];
}

export async function seedGuides(demo: Demo): Promise<void> {
  for (const { author, city, daysAgo, cover, partnerKinds, entries, ...fields } of Object.values(
    guideData,
  ) as DemoGuide[]) {
    const member = demo.members[author];
    demo.goBack({ days: daysAgo });
    await member.call(guides.createGuide, {
      ...fields,
      cityId: demoCities[city],
      coverId: await uploadSceneImage(member, ...cover),
      entries: entries.map(({ venue, note }) => ({ venueId: demoVenues[venue].id, note })),
      partnerLinks: partnerKinds.map((kind) => ({ kind, url: `https://example.com/${kind}/${city}` })),
    });
  }
}
