import { accounts } from '@expat/contract/accounts';
import { useAtomValue, useSetAtom } from 'jotai';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { draftsAtom, sessionAtom, useApiQuery, useServices } from '../../data';
import { useCommonStrings } from '../../i18n';
import { useNavigation } from '../../navigation';
import {
  Column,
  EmptyState,
  ProgressBar,
  Screen,
  Scroll,
  space,
  Text,
  Touchable,
  touchTarget,
} from '../../ui';
import { HeaderLanguageSwitch, useSignOut } from '../accounts';
import { formSections } from './fields/sections';
import { FormFooter } from './FormFooter';
import { emptyForm, profileDraftKind } from './profile-form';
import { useStrings } from './strings';
import { type ProfileComposer, useProfileComposer } from './use-profile-composer';

function SetupSteps({ composer }: { composer: ProfileComposer }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  const { confirmSignOut } = useSignOut();
  const [stepIndex, setStepIndex] = useState(0);
  const { name, Fields, fieldNames } = formSections[stepIndex] ?? formSections[0];
  const isLastStep = stepIndex === formSections.length - 1;
  const progressText = t('stepCount', { number: stepIndex + 1, total: formSections.length });

  async function submitStep(): Promise<void> {
    if (await composer.form.trigger(fieldNames, { shouldFocus: true })) setStepIndex(stepIndex + 1);
  }

  function restartSetup(): void {
    setStepIndex(0);
    composer.discard();
  }

  return (
    <Screen
      onBack={stepIndex === 0 ? confirmSignOut : () => setStepIndex(stepIndex - 1)}
      actions={<HeaderLanguageSwitch />}
      footer={
        <FormFooter
          composer={{ ...composer, discard: restartSetup }}
          label={isLastStep ? t('finish') : common('next')}
          onPress={isLastStep ? composer.submit : () => void submitStep()}
        />
      }
    >
      <Column hasGutters style={styles.progress}>
        <ProgressBar label={progressText} fraction={(stepIndex + 1) / formSections.length} />
      </Column>
      <Scroll key={name}>
        <Column gap="xs">
          <Text variant="detail" tone="muted">
            {progressText}
          </Text>
          <Text variant="display" role="heading">
            {t(name)}
          </Text>
          <Text tone="muted">{t(`${name}Detail`)}</Text>
        </Column>
        <Fields control={composer.form.control} />
        {stepIndex === 0 && (
          <Touchable
            label={common('deleteAccount')}
            onPress={() => navigation.navigate('DeleteAccount')}
            style={styles.deleteAccount}
          >
            <Text variant="detail" tone="muted">
              {common('deleteAccount')}
            </Text>
          </Touchable>
        )}
      </Scroll>
    </Screen>
  );
}

export function ProfileSetupScreen(): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const { cache, outbox } = useServices();
  const setSession = useSetAtom(sessionAtom);
  const { data: account } = useApiQuery(accounts.current, {});
  const isAwaitingRetry = useAtomValue(draftsAtom).some(
    ({ kind, state, failure }) => kind === profileDraftKind.name && state === 'waiting' && failure,
  );
  const composer = useProfileComposer(emptyForm, (outcome) => {
    if (outcome === 'sent') cache.update(accounts.current, (cached) => ({ ...cached, hasProfile: true }));
  });

  // The navigator replaces this screen with Discover once the session's account has a profile.
  useEffect(() => {
    if (account?.hasProfile) setSession((session) => session && { ...session, account });
  }, [account, setSession]);

  if (!isAwaitingRetry) return <SetupSteps composer={composer} />;
  return (
    <Screen onBack={null}>
      <Scroll>
        <EmptyState
          icon={CloudUpload}
          title={t('waiting')}
          detail={t('waitingDetail')}
          action={{ label: common('retry'), onPress: () => outbox.sendWaiting() }}
        />
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: space.sm },
  deleteAccount: { alignSelf: 'center', justifyContent: 'center', minHeight: touchTarget, marginTop: 'auto' },
});
