import { useAtomValue } from 'jotai';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactNode } from 'react';
import { draftsAtom, sendProgressAtom } from '../../data';
import { useCommonStrings, useErrorText } from '../../i18n';
import { Notice, ProgressBar } from '../../ui';
import { useStrings } from './strings';
import type { ComposerState } from './use-composer';
import { useConfirmDiscard } from './use-confirm-discard';

/** Shown above a composer's submit button: the upload progress, the server's error, or a resumed-draft notice. */
export function ComposerStatus({ composer }: { composer: ComposerState }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const errorText = useErrorText();
  const confirmDiscard = useConfirmDiscard();
  const draft = useAtomValue(draftsAtom).find(({ id }) => id === composer.draftId);
  const progress = useAtomValue(sendProgressAtom)[composer.draftId];

  if (!draft) return null;
  if (draft.state === 'waiting') {
    const isUploading = progress !== undefined && draft.attachments.length > 0;
    return isUploading && <ProgressBar label={common('uploading')} fraction={progress} />;
  }
  if (draft.failure) return <Notice tone="brand" text={errorText(draft.failure)} />;
  return (
    composer.isResumed && (
      <Notice
        tone="muted"
        icon={FileClock}
        text={t('resumed')}
        action={{ label: t('discard'), onPress: () => confirmDiscard(composer.discard) }}
      />
    )
  );
}
