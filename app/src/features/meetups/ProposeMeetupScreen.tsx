import { instant } from '@expat/contract/core/fields';
import { meetups } from '@expat/contract/meetups';
import { venues } from '@expat/contract/venues';
import { type ReactNode, useState } from 'react';
import { useApiQuery } from '../../data';
import type { ScreenProps } from '../../navigation';
import { Loaded, Screen, Scroll, SearchButton } from '../../ui';
import { VenuePickerSheet, VenueRow } from '../venues';
import { MatchSelection } from './MatchSelection';
import { MeetupSuggestions } from './MeetupSuggestions';
import { ProposalForm } from './ProposalForm';
import { useStrings } from './strings';

/** Asks for whichever of the match and the venue the route does not give, and then for the time. */
export function ProposeMeetupScreen({ route: { params } }: ScreenProps<'ProposeMeetup'>): ReactNode {
  const t = useStrings();
  const [venueId, setVenueId] = useState(params?.venueId);
  const venueQuery = useApiQuery(venues.get, venueId ? { venueId } : null);

  return (
    <Screen title={t('proposeVenue')}>
      <MatchSelection
        matchId={params?.matchId}
        subject={venueQuery.data && <VenueRow venue={venueQuery.data} />}
      >
        {(matchId, inviteeField) =>
          venueId ? (
            <Loaded query={venueQuery}>
              {(venue) => (
                <ProposalForm
                  matchId={matchId}
                  inviteeField={inviteeField}
                  venue={venue}
                  initialTime={instant.safeParse(params?.at).data}
                  replacesId={params?.replacesId}
                  onChangeVenue={() => setVenueId(undefined)}
                />
              )}
            </Loaded>
          ) : (
            <VenueSelection matchId={matchId} onSelect={setVenueId} />
          )
        }
      </MatchSelection>
    </Screen>
  );
}

function VenueSelection({
  matchId,
  onSelect,
}: {
  matchId: string;
  onSelect: (venueId: string) => void;
}): ReactNode {
  const t = useStrings();
  const [isSearchOpen, setSearchOpen] = useState(false);
  const meetingCity = useApiQuery(meetups.getSuggestions, { matchId }).data?.city;
  return (
    <Scroll>
      <SearchButton label={t('searchPlaces')} onPress={() => setSearchOpen(true)} />
      <MeetupSuggestions matchId={matchId} onSelectVenue={onSelect} />
      {isSearchOpen && (
        <VenuePickerSheet
          cityId={meetingCity?.id}
          onSelect={(venue) => onSelect(venue.id)}
          onClose={() => setSearchOpen(false)}
        />
      )}
    </Scroll>
  );
}
