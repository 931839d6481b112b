import type { Post } from '@expat/contract/feed';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonStrings, useFormat, useLocale } from '../../i18n';
import { Column, Notice, Row, space } from '../../ui';
import { EventChip } from '../events';
import { formatCityName } from '../geo';
import { PhotoGrid, VideoPlayer } from '../media';
import { MemberRow } from '../profiles';
import { TranslateButton } from '../translation';
import { VenueChip } from '../venues';
import { PostActions } from './PostActions';
import { useStrings } from './strings';

interface PostLayoutProps {
  post: Post;
  /** The control at the end of the byline. */
  trailing: ReactNode;
  /** Renders `post.text`, whole or shortened. */
  text: ReactNode;
  onComment: () => void;
}

/** The parts of a post that its card and its screen share. The parent sets the gap between them. */
export function PostLayout({ post, trailing, text, onComment }: PostLayoutProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const details = [
    useFormat().ago(post.createdAt),
    formatCityName(post.city, useLocale()),
    post.editedAt && common('edited'),
  ];
  return (
    <>
      <MemberRow member={post.author} detail={details.filter(Boolean).join(' · ')} trailing={trailing} />
      {post.isHidden && <Notice icon={EyeOff} text={t('hidden')} />}
      {post.text !== '' && (
        <Column>
          {text}
          <TranslateButton kind="post" id={post.id} text={post.text} />
        </Column>
      )}
      {post.video ? <VideoPlayer video={post.video} /> : <PhotoGrid photos={post.photos} />}
      {(post.venue ?? post.event) && (
        <Row wraps style={styles.tags}>
          {post.venue && <VenueChip venue={post.venue} />}
          {post.event && <EventChip event={post.event} />}
        </Row>
      )}
      <PostActions post={post} onComment={onComment} />
    </>
  );
}

const styles = StyleSheet.create({ tags: { rowGap: 0, marginVertical: -space.xs } });
