import { chat } from '@expat/contract/chat';
import { type MeetupPlan, meetups } from '@expat/contract/meetups';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../../data';
import { useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { useDevice } from '../../ports/device';
import { Button, Row, useDialogs } from '../../ui';
import { usePushPermission } from '../notifications';
import { formatPlanText } from './plan-text';
import { usePlanClock } from './queries';
import { useStrings } from './strings';

const refreshes = [chat.listMessages, meetups.listPlans];

export function AnswerButtons({ proposalId }: { proposalId: string }): ReactNode {
  const t = useStrings();
  const { requestPermission } = usePushPermission();
  const accept = useAction(meetups.answerProposal, { refreshes, onSuccess: () => requestPermission() });
  const decline = useAction(meetups.answerProposal, { refreshes });
  return (
    <Row>
      <Button
        label={t('decline')}
        variant="secondary"
        isCompact
        isBusy={decline.isRunning}
        onPress={() => decline.run({ proposalId, answer: 'declined' })}
        style={styles.button}
      />
      <Button
        label={t('accept')}
        isCompact
        isBusy={accept.isRunning}
        onPress={() => accept.run({ proposalId, answer: 'accepted' })}
        style={styles.button}
      />
    </Row>
  );
}

export function CancelProposalButton({ proposal, member }: MeetupPlan): ReactNode {
  const t = useStrings();
  const { confirm } = useDialogs();
  const cancel = useAction(meetups.cancelProposal, { refreshes });
  const hasStarted = Date.parse(proposal.at) <= usePlanClock();

  function confirmCancel(): void {
    confirm({
      title: t('cancelTitle'),
      message: t('cancelWarning', { name: member.displayName }),
      confirmLabel: t('cancelMeetup'),
      cancelLabel: t('keepMeetup'),
      onConfirm: () => cancel.run({ proposalId: proposal.id }),
    });
  }

  if (hasStarted) return null;
  return (
    <Button label={t('cancelMeetup')} variant="plain" isBusy={cancel.isRunning} onPress={confirmCancel} />
  );
}

export function SharePlanButton(plan: MeetupPlan): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const { otherApps } = useDevice();
  return (
    <Button
      label={t('sharePlan')}
      icon={Share2}
      variant="secondary"
      isCompact
      onPress={() => void otherApps.share(formatPlanText(plan, locale))}
      style={styles.button}
    />
  );
}

export function PlanShortcuts(plan: MeetupPlan): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <Row wraps>
      <SharePlanButton {...plan} />
      <Button
        label={t('viewPlan')}
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('Meetup', { proposalId: plan.proposal.id })}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
