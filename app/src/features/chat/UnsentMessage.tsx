import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { sendProgressAtom, useIsOnline, useServices } from '../../data';
import { useCommonStrings, useErrorText } from '../../i18n';
import { Button, ErrorLine, Row, Text } from '../../ui';
import { Bubble, BubbleColumn } from './Bubble';
import type { MessageDraft } from './message-draft';
import { useStrings } from './strings';

/** A message in the outbox: being sent, waiting for a retry, or rejected. */
export function UnsentMessage({ draft }: { draft: MessageDraft }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const { outbox } = useServices();
  const uploadedFraction = useAtomValue(sendProgressAtom)[draft.id];
  const progressText = uploadedFraction ? `${Math.round(uploadedFraction * 100)}%` : t('sending');
  const isQueued = draft.state === 'waiting';

  function retrySend(): void {
    // Submitting a queued message again would move it behind later ones.
    if (isQueued) outbox.sendWaiting();
    else void outbox.submit(draft);
  }

  return (
    <BubbleColumn isOwn>
      <Bubble
        matchId={draft.slot}
        content={draft.content}
        isOwn
        caption={draft.failure ? t('notSent') : progressText}
      />
      {draft.failure && (
        <>
          {isQueued ? (
            <Text variant="detail" tone="muted">
              {t('willRetry')}
            </Text>
          ) : (
            <ErrorLine text={errorText(draft.failure)} />
          )}
          <Row>
            <Button label={common('delete')} variant="plain" onPress={() => void outbox.discard(draft.id)} />
            {isOnline && <Button label={common('retry')} variant="plain" onPress={retrySend} />}
          </Row>
        </>
      )}
    </BubbleColumn>
  );
}
