import { curation, type EditableVenue } from '@expat/contract/curation';
import { search } from '@expat/contract/search';
import type { VenueSummary } from '@expat/contract/venues';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Merge from 'lucide-react-native/icons/merge';
import { type ReactNode, useState } from 'react';
import { useAction, useApiQuery } from '../../data';
import { useCommonStrings, useLocale } from '../../i18n';
import { IconButton, toast, useDialogs } from '../../ui';
import { getVenueName, VenuePickerSheet } from '../venues';
import { useStrings } from './strings';
import { venueReads } from './venue-reads';

interface VenueMenuButtonProps extends Pick<EditableVenue, 'venue' | 'status'> {
  onMerged: () => void;
}

/** The editor's actions besides editing: merge, close and reopen. */
export function VenueMenuButton({ venue, status, onMerged }: VenueMenuButtonProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const locale = useLocale();
  const { confirm, showMenu } = useDialogs();
  const [isPickerOpen, setPickerOpen] = useState(false);
  const { id: venueId, lat, lng } = venue;
  const name = getVenueName(venue, locale);
  const allNames = [venue.nameEn, venue.nameZh, venue.nameLocal].join(' ');
  const duplicates = useApiQuery(
    search.findDuplicates,
    isPickerOpen ? { lat, lng, name: allNames, excludedVenueId: venueId } : null,
  );

  const setClosed = useAction(curation.setVenueClosed, {
    refreshes: venueReads,
    onSuccess: (_output, { isClosed }) => toast.success(isClosed ? t('closed') : t('reopened')),
  });
  const mergeVenue = useAction(curation.mergeVenue, {
    refreshes: venueReads,
    onSuccess() {
      toast.success(t('merged'));
      onMerged();
    },
  });

  function confirmClose(): void {
    confirm({
      title: t('closeQuestion', { name }),
      message: t('closeWarning'),
      confirmLabel: t('confirmClose'),
      onConfirm: () => setClosed.run({ venueId, isClosed: true }),
    });
  }

  function confirmMerge(target: VenueSummary): void {
    confirm({
      title: t('mergeQuestion', { source: name, target: getVenueName(target, locale) }),
      message: t('mergeWarning'),
      confirmLabel: t('confirmMerge'),
      onConfirm: () => mergeVenue.run({ venueId, targetVenueId: target.id }),
    });
  }

  const items = [
    { label: t('merge'), icon: Merge, onPress: () => setPickerOpen(true) },
    status === 'visible' && {
      label: t('close'),
      icon: DoorClosed,
      isDestructive: true,
      onPress: confirmClose,
    },
    status === 'closed' && {
      label: t('reopen'),
      icon: DoorOpen,
      onPress: () => setClosed.run({ venueId, isClosed: false }),
    },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label={common('more')} onPress={() => showMenu({ title: name, items })} />
      {isPickerOpen && (
        <VenuePickerSheet
          title={t('chooseMergeTarget')}
          cityId={venue.cityId}
          suggestions={duplicates.data}
          excludedVenueId={venueId}
          onSelect={confirmMerge}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}
