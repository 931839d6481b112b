import { curation, type QueuedVenue } from '@expat/contract/curation';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useAction, usePagedQuery } from '../../data';
import { useCommonStrings, useFormat, useLocale } from '../../i18n';
import { useNavigation } from '../../navigation';
import { Button, Card, EmptyState, IconButton, PagedList, Row, Screen, Text, toast } from '../../ui';
import { formatCityName } from '../geo';
import { VenuePickerSheet, VenueRow } from '../venues';
import { useStrings } from './strings';
import { venueReads } from './venue-reads';

function QueuedVenueCard({ venue, address, addedBy, createdAt }: QueuedVenue): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const navigation = useNavigation();
  const location = [formatCityName(venue.city, useLocale()), address].filter(Boolean).join(' · ');
  const verifyVenue = useAction(curation.verifyVenue, {
    refreshes: venueReads,
    onSuccess: () => toast.success(t('verified')),
  });
  const input = { venueId: venue.id };

  return (
    <Card>
      <VenueRow venue={venue} note={location} />
      <Text variant="detail" tone="muted">
        {t('addedBy', { name: addedBy?.displayName ?? common('formerMember'), time: format.ago(createdAt) })}
      </Text>
      <Row justify="flex-end" wraps>
        <Button
          variant="secondary"
          isCompact
          label={common('edit')}
          onPress={() => navigation.navigate('VenueEdit', input)}
        />
        <Button
          tone="jade"
          isCompact
          icon={BadgeCheck}
          label={t('verify')}
          isBusy={verifyVenue.isRunning}
          onPress={() => verifyVenue.run(input)}
        />
      </Row>
    </Card>
  );
}

export function VenueQueueScreen(): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  const queue = usePagedQuery(curation.listQueue, {});
  const [isPickerOpen, setPickerOpen] = useState(false);
  const actions = (
    <>
      <IconButton icon={Search} label={t('findVenueToEdit')} onPress={() => setPickerOpen(true)} />
      <IconButton icon={Plus} label={t('addVenue')} onPress={() => navigation.navigate('AddVenue')} />
    </>
  );

  return (
    <Screen title={t('queue')} actions={actions}>
      <PagedList
        query={queue}
        keyOf={({ venue }) => venue.id}
        estimatedHeight={220}
        renderItem={(item) => <QueuedVenueCard {...item} />}
        empty={<EmptyState icon={BadgeCheck} title={t('emptyQueue')} detail={t('emptyQueueHint')} />}
      />
      {isPickerOpen && (
        <VenuePickerSheet
          title={t('findVenueToEdit')}
          onSelect={({ id }) => navigation.navigate('VenueEdit', { venueId: id })}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
