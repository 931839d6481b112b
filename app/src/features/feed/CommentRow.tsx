import { type Comment, feed } from '@expat/contract/feed';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount, useAction } from '../../data';
import { useCommonStrings, useFormat } from '../../i18n';
import { Column, IconButton, Notice, space, Text, useDialogs } from '../../ui';
import { useMenuItems } from '../content-actions';
import { MemberRow } from '../profiles';
import { CommentEditSheet } from './CommentEditSheet';
import { useStrings } from './strings';

const avatarSize = 32;

export function CommentRow({ comment, postAuthorId }: { comment: Comment; postAuthorId: string }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const { showMenu } = useDialogs();
  const { buildEditItem, buildDeleteItem, buildReportItem } = useMenuItems();
  const viewerId = useAccount().id;
  const [isEditing, setEditing] = useState(false);
  const deleteComment = useAction(feed.deleteComment, { refreshes: [feed.getPost] });
  const isOwnComment = viewerId === comment.author.id;
  const canDelete = isOwnComment || viewerId === postAuthorId;
  const details = [
    comment.author.id === postAuthorId && t('author'),
    format.ago(comment.createdAt),
    comment.editedAt && common('edited'),
  ];

  function showOptions(): void {
    showMenu({
      title: t('commentOptions'),
      items: [
        isOwnComment ? buildEditItem(() => setEditing(true)) : buildReportItem('comment', comment.id),
        canDelete &&
          buildDeleteItem({
            title: t('deleteComment'),
            onConfirm: () => deleteComment.run({ commentId: comment.id }),
          }),
      ],
    });
  }

  return (
    <Column>
      <MemberRow
        member={comment.author}
        avatarSize={avatarSize}
        detail={details.filter(Boolean).join(' · ')}
        trailing={
          <IconButton icon={Ellipsis} label={t('commentOptions')} tone="muted" onPress={showOptions} />
        }
      />
      <Column gap="xs" style={styles.body}>
        <Text selectable>{comment.text}</Text>
        {comment.isHidden && <Notice icon={EyeOff} text={t('hidden')} />}
      </Column>
      {isEditing && <CommentEditSheet comment={comment} onClose={() => setEditing(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ body: { paddingLeft: avatarSize + space.md } });
