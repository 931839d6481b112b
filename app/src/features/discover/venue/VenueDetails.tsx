import type { VenuePage } from '@expat/contract/discover';
import type { ReactNode } from 'react';
import { RowGroup, Section } from '../../../ui';
import { EventRow } from '../../events';
import { useAreaText } from '../../geo';
import { GuideCard } from '../../guides';
import { PartnerLinks } from '../../partners';
import { StoryRow } from '../../stories';
import { RailSection } from '../RailSection';
import { useStrings } from '../strings';
import { LocationSection } from './LocationSection';

/** The sections between a venue's overview and its reviews. */
export function VenueDetails({ page }: { page: VenuePage }): ReactNode {
  const t = useStrings();
  const areaText = useAreaText(page.venue);
  return (
    <>
      <LocationSection address={page.address} hours={page.hours} areaText={areaText} />
      {page.status === 'visible' && <PartnerLinks links={page.partnerLinks} />}
      {page.events.length > 0 && (
        <Section title={t('eventsHere')}>
          <RowGroup>
            {page.events.map((event) => (
              <EventRow key={event.id} event={event} />
            ))}
          </RowGroup>
        </Section>
      )}
      <RailSection
        title={t('featuredIn')}
        items={page.guides}
        cardWidth={320}
        renderCard={(guide, width) => (
          <GuideCard key={guide.id} guide={guide} layout="compact" width={width} />
        )}
      />
      {page.stories.length > 0 && (
        <Section title={t('storiesHere')}>
          <RowGroup>
            {page.stories.map((story) => (
              <StoryRow key={story.id} story={story} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
