import { chat } from '@expat/contract/chat';
import { findProposalTimeError, meetups } from '@expat/contract/meetups';
import type { VenueWithCity } from '@expat/contract/venues';
import { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';
import { newId, useAction } from '../../data';
import { useCommonStrings, useErrorText, useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Button, DateTimeField, Notice, Scroll } from '../../ui';
import { formatCityName } from '../geo';
import { VenueRow } from '../venues';
import { usePlanClock } from './queries';
import { SelectionField } from './SelectionField';
import { useStrings } from './strings';

interface ProposalFormProps {
  matchId: string;
  inviteeField: ReactNode;
  venue: VenueWithCity;
  initialTime: string | undefined;
  replacesId: string | undefined;
  onChangeVenue: () => void;
}

/** Tomorrow at 19:00 in `zone`. */
function getDefaultTime(nowMs: number, zone: string): string {
  return DateTime.fromMillis(nowMs, { zone })
    .plus({ days: 1 })
    .set({ hour: 19 })
    .startOf('hour')
    .toJSDate()
    .toISOString();
}

export function ProposalForm({
  matchId,
  inviteeField,
  venue,
  initialTime,
  replacesId,
  onChangeVenue,
}: ProposalFormProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const locale = useLocale();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const nowMs = usePlanClock();
  // The id changes with the time, so that a retry repeats a request but an edit is never mistaken for one.
  const [request, setRequest] = useState(() => ({
    id: newId(),
    at: initialTime ?? getDefaultTime(nowMs, venue.city.timeZone),
  }));
  const refreshes = [chat.listMessages, chat.listChats, meetups.listPlans];
  const answerProposal = useAction(meetups.answerProposal, { refreshes });
  const createProposal = useAction(meetups.createProposal, {
    refreshes,
    onSuccess() {
      if (replacesId) answerProposal.run({ proposalId: replacesId, answer: 'declined' });
      navigation.popTo('Chat', { matchId });
    },
  });
  const timeErrorCode = findProposalTimeError(request.at, nowMs);

  return (
    <Scroll>
      {inviteeField}
      <SelectionField label={common('place')} onChange={onChangeVenue}>
        <VenueRow venue={venue} />
      </SelectionField>
      <DateTimeField
        label={t('when')}
        hint={t('localTimeHint', { city: formatCityName(venue.city, locale) })}
        error={timeErrorCode && errorText({ code: timeErrorCode })}
        value={request.at}
        onChange={(at) => setRequest({ id: newId(), at })}
        timeZone={venue.city.timeZone}
        minimum={new Date(nowMs)}
      />
      {replacesId ? <Notice tone="muted" text={t('replacesProposal')} /> : null}
      <Button
        label={t('sendProposal')}
        isDisabled={timeErrorCode !== undefined}
        isBusy={createProposal.isRunning}
        onPress={() => createProposal.run({ ...request, matchId, venueId: venue.id })}
      />
    </Scroll>
  );
}
