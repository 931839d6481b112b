import { useAtomValue } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Draft, sendProgressAtom, useIsOnline, useServices } from '../../data';
import { useCommonStrings, useErrorText, useFormat, useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import {
  Button,
  Card,
  Column,
  ErrorLine,
  IconButton,
  Picture,
  Pill,
  ProgressBar,
  radius,
  Row,
  Text,
} from '../../ui';
import { useStrings } from './strings';
import { useConfirmDiscard } from './use-confirm-discard';

const statusTones = { draft: 'muted', sending: 'jade', waiting: 'gold', refused: 'brand' } as const;

function getStatus({ state, failure }: Draft, isSending: boolean): keyof typeof statusTones {
  if (state === 'waiting') return isSending ? 'sending' : 'waiting';
  return failure ? 'refused' : 'draft';
}

function getWaitReason(
  { failure }: Draft,
  isOnline: boolean,
): 'waitsForConnection' | 'waitsForRetry' | 'waitsInQueue' {
  if (!isOnline) return 'waitsForConnection';
  return failure ? 'waitsForRetry' : 'waitsInQueue';
}

export function DraftCard({ draft }: { draft: Draft }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const locale = useLocale();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isOnline = useIsOnline();
  const { outbox } = useServices();
  const progress = useAtomValue(sendProgressAtom)[draft.id];
  const kind = outbox.kindOf(draft);
  const status = getStatus(draft, isOnline && progress !== undefined);
  const summary = kind.summarise(draft.content);
  const photo = draft.attachments.find((item) => item.kind === 'photo');

  return (
    <Card>
      <Row justify="space-between">
        <Text variant="detail" tone="muted">
          {kind.label[locale]} · {format.ago(new Date(draft.changedAt).toISOString())}
        </Text>
        <Pill label={t(status)} tone={statusTones[status]} />
      </Row>
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <Text tone={summary ? 'ink' : 'muted'} numberOfLines={3}>
            {summary || t('untitled')}
          </Text>
        </Column>
        {photo && <Picture photo={photo} size="thumb" style={styles.photo} />}
      </Row>
      {status === 'sending' && <ProgressBar label={t('sending')} fraction={progress ?? 0} tone="jade" />}
      {status !== 'sending' && draft.failure && draft.failure.code !== 'offline' && (
        <ErrorLine text={errorText(draft.failure)} />
      )}
      <Row>
        <Column isFlexible>
          {status === 'waiting' && (
            <Text variant="detail" tone="muted">
              {t(getWaitReason(draft, isOnline))}
            </Text>
          )}
        </Column>
        <IconButton
          icon={Trash}
          label={common('delete')}
          tone="muted"
          onPress={() => confirmDiscard(() => void outbox.discard(draft.id))}
        />
        {status === 'waiting' && isOnline && (
          <Button label={t('sendNow')} variant="secondary" isCompact onPress={() => outbox.sendWaiting()} />
        )}
        {draft.state === 'editing' && (
          <Button
            label={t('continueWriting')}
            variant="secondary"
            isCompact
            onPress={() => kind.openComposer(navigation, draft)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: 64, height: 64, borderRadius: radius.field } });
