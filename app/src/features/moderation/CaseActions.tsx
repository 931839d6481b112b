import { reportTargetLabels } from '@expat/contract/labels/reports';
import { type CaseDetail, moderation } from '@expat/contract/moderation';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAction, useServices } from '../../data';
import { useCommonStrings, useErrorText, useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Button, Row, toast, useDialogs } from '../../ui';
import { useStrings } from './strings';

interface DecisionHandlers {
  onSuccess: () => void;
  onError: (error: Error) => void;
}

function useDecisionHandlers(successText: string): DecisionHandlers {
  const navigation = useNavigation();
  const errorText = useErrorText();
  const { cache, queryClient } = useServices();
  return {
    onSuccess() {
      navigation.goBack();
      // The content may be in any cached list.
      void queryClient.invalidateQueries();
      toast.success(successText);
    },
    onError(error) {
      cache.refresh(moderation.getCase, moderation.listCases);
      toast.error(errorText(error));
    },
  };
}

export function CaseActions({ detail }: { detail: CaseDetail }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const { confirm } = useDialogs();
  const target = reportTargetLabels[detail.targetType][useLocale()];
  const hide = useAction(moderation.hideContent, useDecisionHandlers(common('hidden')));
  const keep = useAction(moderation.keepContent, useDecisionHandlers(t('kept')));
  const restore = useAction(moderation.restoreContent, useDecisionHandlers(t('restored')));
  const approval = { caseId: detail.id, version: detail.current?.version ?? null };

  function handleKeep(): void {
    confirm({
      title: t('keepTitle', { target }),
      message: t('keepMessage'),
      confirmLabel: t('keep'),
      onConfirm: () => keep.run(approval),
    });
  }

  function handleHide(): void {
    confirm({
      title: t('hideTitle', { target }),
      message: t('hideMessage'),
      confirmLabel: t('hide'),
      onConfirm: () => hide.run({ caseId: detail.id }),
    });
  }

  if (detail.state === 'hidden') {
    return (
      <Button
        tone="jade"
        icon={Eye}
        label={t('restore')}
        isBusy={restore.isRunning}
        onPress={() => restore.run(approval)}
      />
    );
  }
  return (
    <Row>
      {detail.state === 'open' && (
        <Button
          variant="secondary"
          icon={Eye}
          label={t('keep')}
          isBusy={keep.isRunning}
          onPress={handleKeep}
          style={styles.button}
        />
      )}
      <Button
        icon={EyeOff}
        label={t('hide')}
        isBusy={hide.isRunning}
        onPress={handleHide}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
