import type { VenuePage } from '@expat/contract/discover';
import type { VenueAddress } from '@expat/contract/maps';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useAccount } from '../../../data';
import { useCommonStrings, useLocale } from '../../../i18n';
import { useNavigation } from '../../../navigation';
import { IconButton, type MenuItem, useDialogs } from '../../../ui';
import { ShareButton, useMenuItems } from '../../content-actions';
import { getVenueName, SaveVenueButton } from '../../venues';
import { useStrings } from '../strings';

/** Includes every name and address, because the recipient may read either language. */
function buildShareLines({
  nameEn,
  nameZh,
  nameLocal,
  addressEn,
  addressLocal,
}: VenueAddress): (string | null)[] {
  return [[nameEn, nameZh, nameLocal].filter(Boolean).join(' · '), addressEn, addressLocal];
}

export function VenueActions({ page: { venue, address, status } }: { page: VenuePage }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  const { role } = useAccount();
  const { buildReportItem } = useMenuItems();
  const { showMenu } = useDialogs();
  const title = getVenueName(venue, useLocale());
  const venueId = venue.id;

  const items: (MenuItem | false)[] = [
    status === 'visible' && {
      label: t('postAbout'),
      icon: SquarePen,
      onPress: () => navigation.navigate('PostComposer', { venueId }),
    },
    role === 'editor' && {
      label: t('editPlace'),
      icon: Pencil,
      onPress: () => navigation.navigate('VenueEdit', { venueId }),
    },
    buildReportItem('venue', venueId),
  ];
  return (
    <>
      <SaveVenueButton venue={venue} />
      <ShareButton lines={buildShareLines(address)} path={`venues/${venueId}`} />
      <IconButton icon={Ellipsis} label={common('more')} onPress={() => showMenu({ title, items })} />
    </>
  );
}
