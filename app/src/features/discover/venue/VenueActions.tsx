import type { VenuePage } from '@expat/contract/discover';
import type { VenueAddress } from '@expat/contract/maps';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useAccount } from '../../../data';
import { useCommonStrings, useLocale } from '../../../i18n';
import { useNavigation } from '../../../navigation';
import { useDevice } from '../../../ports/device';
import { IconButton, type MenuItem, useDialogs } from '../../../ui';
import { getVenueName, SaveVenueButton } from '../../venues';
import { useStrings } from '../strings';

/** Includes every name and address, because the recipient may read either language. */
function buildShareText({ id, nameEn, nameZh, nameLocal, addressEn, addressLocal }: VenueAddress): string {
  const names = [nameEn, nameZh, nameLocal].filter(Boolean).join(' · ');
  return [names, addressEn, addressLocal, `expatsocial://venues/${id}`].filter(Boolean).join('\n');
}

export function VenueActions({ page: { venue, address, status } }: { page: VenuePage }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const navigation = useNavigation();
  const { role } = useAccount();
  const { otherApps } = useDevice();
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
    {
      label: common('report'),
      icon: Flag,
      onPress: () => navigation.navigate('Report', { targetType: 'venue', targetId: venueId }),
    },
  ];
  return (
    <>
      <SaveVenueButton venue={venue} />
      <IconButton
        icon={Share}
        label={t('share')}
        onPress={() => void otherApps.share(buildShareText(address))}
      />
      <IconButton icon={Ellipsis} label={common('more')} onPress={() => showMenu({ title, items })} />
    </>
  );
}
