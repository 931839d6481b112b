import type { StorySummary } from '@expat/contract/stories';
import type { ReactNode } from 'react';
import type { LoadablePages } from '../../data';
import { CardSkeleton, Column, PagedList, Row, FontScaleLimit } from '../../ui';
import { StoryCard } from './StoryCard';

type StoryPair = [StorySummary, StorySummary | undefined];

function groupInPairs(stories: StorySummary[]): StoryPair[] {
  return stories.flatMap((story, index): StoryPair[] =>
    index % 2 === 0 ? [[story, stories[index + 1]]] : [],
  );
}

function GridRow({ left, right }: { left: ReactNode; right: ReactNode }): ReactNode {
  return (
    <FontScaleLimit limit="pinned">
      <Row gap="md" align="flex-start">
        <Column isFlexible>{left}</Column>
        <Column isFlexible>{right}</Column>
      </Row>
    </FontScaleLimit>
  );
}

function renderPair([left, right]: StoryPair): ReactNode {
  return (
    <GridRow key={left.id} left={<StoryCard story={left} />} right={right && <StoryCard story={right} />} />
  );
}

/** A few stories in two columns, for a section of a screen. */
export function StoryGrid({ stories }: { stories: StorySummary[] }): ReactNode {
  return <Column gap="lg">{groupInPairs(stories).map(renderPair)}</Column>;
}

interface PagedStoryGridProps {
  query: LoadablePages<StorySummary>;
  header?: ReactNode;
  empty: ReactNode;
}

/** A whole screen of stories in two columns. */
export function PagedStoryGrid({ query, header, empty }: PagedStoryGridProps): ReactNode {
  const skeleton = <CardSkeleton aspectRatio={3 / 4} />;
  return (
    <PagedList
      query={{ ...query, data: query.data && groupInPairs(query.data) }}
      keyOf={([left]) => left.id}
      renderItem={renderPair}
      estimatedHeight={320}
      gap="lg"
      header={header}
      empty={empty}
      skeleton={<GridRow left={skeleton} right={skeleton} />}
    />
  );
}
