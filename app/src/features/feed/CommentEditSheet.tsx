import { type Comment, feed, feedLimits } from '@expat/contract/feed';
import type { ReactNode } from 'react';
import { useAction } from '../../data';
import { useCommonStrings } from '../../i18n';
import { Button, FormText, Sheet, useSchemaForm } from '../../ui';
import { commentDraftSchema } from './comment-draft';
import { useStrings } from './strings';

export function CommentEditSheet({ comment, onClose }: { comment: Comment; onClose: () => void }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const form = useSchemaForm(commentDraftSchema, { text: comment.text });
  const updateComment = useAction(feed.updateComment, { refreshes: [feed.getPost], onSuccess: onClose });
  const handleSave = form.handleSubmit(({ text }) => updateComment.run({ commentId: comment.id, text }));

  return (
    <Sheet
      title={t('editComment')}
      onClose={onClose}
      footer={
        <Button label={common('save')} isBusy={updateComment.isRunning} onPress={() => void handleSave()} />
      }
    >
      <FormText
        control={form.control}
        name="text"
        label={t('comment')}
        limit={feedLimits.commentCharacters}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
