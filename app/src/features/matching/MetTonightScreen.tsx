import { matching, type StatusFilter } from '@expat/contract/matching';
import Clock from 'lucide-react-native/icons/clock';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { type ReactNode, useState } from 'react';
import { useAction, useApiQuery } from '../../data';
import { useErrorText, useFormat, useLocale } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { Button, CardSkeleton, Column, EmptyState, LoadedScroll, Screen, Text } from '../../ui';
import { CardStack } from './stack/CardStack';
import { StatusFilterControl } from './StatusFilterControl';
import { useStrings } from './strings';

export function MetTonightScreen({ navigation, route }: ScreenProps<'MetTonight'>): ReactNode {
  const { eventId } = route.params;
  const t = useStrings();
  const format = useFormat();
  const locale = useLocale();
  const errorText = useErrorText();
  const [status, setStatus] = useState<StatusFilter>('all');
  const query = useApiQuery(matching.getMetTonight, { eventId, status }, { keepPrevious: true });
  const setJoined = useAction(matching.setMetTonightJoined, { refreshes: [matching.getMetTonight] });

  const title = (
    <Column isFlexible>
      <Text variant="title" role="heading">
        {t('metTonight')}
      </Text>
      {query.data && (
        <Text variant="detail" tone="muted" numberOfLines={1}>
          {query.data.event.title[locale]}
        </Text>
      )}
    </Column>
  );

  if (query.data?.isOpen && query.data.event.hasJoined) {
    return (
      <Screen
        title={title}
        actions={
          <Button
            label={t('optOut')}
            variant="plain"
            onPress={() => setJoined.run({ eventId, hasJoined: false })}
          />
        }
      >
        <CardStack
          query={query}
          header={<StatusFilterControl value={status} onChange={setStatus} />}
          empty={
            <EmptyState
              icon={PartyPopper}
              title={t('noGuests')}
              detail={t('noGuestsDetail', { time: format.dateTime(query.data.event.closesAt) })}
              action={{ label: t('refresh'), variant: 'secondary', onPress: () => void query.reload() }}
            />
          }
        />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <LoadedScroll query={query} skeleton={<CardSkeleton aspectRatio={4 / 5} />}>
        {({ event, isOpen }) =>
          isOpen ? (
            <EmptyState
              icon={PartyPopper}
              title={t('invitation')}
              detail={t('invitationDetail', { time: format.dateTime(event.closesAt) })}
              action={{ label: t('optIn'), onPress: () => setJoined.run({ eventId, hasJoined: true }) }}
            />
          ) : (
            <EmptyState
              icon={Clock}
              title={errorText({ code: 'met_tonight_closed' })}
              action={{
                label: t('goToPeople'),
                onPress: () => navigation.popTo('Tabs', { screen: 'People' }),
              }}
            />
          )
        }
      </LoadedScroll>
    </Screen>
  );
}
