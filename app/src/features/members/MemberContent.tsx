import type { Page } from '@expat/contract/core/paging';
import type { MemberPage } from '@expat/contract/members';
import type { ReactNode } from 'react';
import { useCommonStrings } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Section, Text } from '../../ui';
import { PostCard } from '../feed';
import { ReviewCard } from '../reviews';
import { StoryGrid } from '../stories';
import { useStrings } from './strings';

interface PreviewSectionProps {
  title: string;
  page: Page<unknown>;
  onSeeAll: () => void;
  children: ReactNode;
}

function PreviewSection({ title, page, onSeeAll, children }: PreviewSectionProps): ReactNode {
  const common = useCommonStrings();
  if (page.items.length === 0) return null;
  return (
    <Section title={title} action={page.next ? { label: common('seeAll'), onPress: onSeeAll } : undefined}>
      {children}
    </Section>
  );
}

/** The member's latest reviews, stories and posts. */
export function MemberContent({
  page: { profile, reviews, stories, posts },
}: {
  page: MemberPage;
}): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  const params = { memberId: profile.id };

  if ([reviews, stories, posts].every(({ items }) => items.length === 0)) {
    return (
      <Text variant="detail" tone="muted" isCentred>
        {t('noContent')}
      </Text>
    );
  }
  return (
    <>
      <PreviewSection
        title={common('reviews')}
        page={reviews}
        onSeeAll={() => navigation.navigate('MemberReviews', params)}
      >
        {reviews.items.map(({ review, venue }) => (
          <ReviewCard key={review.id} review={review} venue={venue} />
        ))}
      </PreviewSection>
      <PreviewSection
        title={common('stories')}
        page={stories}
        onSeeAll={() => navigation.navigate('MemberStories', params)}
      >
        <StoryGrid stories={stories.items} />
      </PreviewSection>
      <PreviewSection
        title={common('posts')}
        page={posts}
        onSeeAll={() => navigation.navigate('MemberPosts', params)}
      >
        {posts.items.map((post) => (
          <PostCard key={post.id} post={post} />
        ))}
      </PreviewSection>
    </>
  );
}
