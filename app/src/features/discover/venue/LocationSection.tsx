import type { VenueAddress } from '@expat/contract/maps';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useLocale } from '../../../i18n';
import { ListRow, RowGroup, Section, useOpenUrl } from '../../../ui';
import { DirectionsButtons, VenueMap } from '../../maps';
import { useStrings } from '../strings';
import { buildPhoneUrl, formatOpeningHours } from './contact-formats';

interface LocationSectionProps {
  address: VenueAddress;
  hours: string | null;
  /** Shown if the venue has no street address. */
  areaText: string | null;
}

export function LocationSection({ address, hours, areaText }: LocationSectionProps): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const openUrl = useOpenUrl();
  const { addressEn, addressLocal, phone } = address;
  const addressLines = locale === 'en' ? [addressEn, addressLocal] : [addressLocal, addressEn];
  const [firstLine = areaText, secondLine] = new Set(addressLines.filter((line) => line !== null));

  return (
    <Section title={t('gettingThere')}>
      {firstLine || hours || phone ? (
        <RowGroup>
          {firstLine ? <ListRow icon={MapPin} title={firstLine} detail={secondLine} /> : null}
          {hours ? <ListRow icon={Clock} title={formatOpeningHours(hours, locale)} /> : null}
          {phone ? (
            <ListRow icon={Phone} title={phone} onPress={() => openUrl(buildPhoneUrl(phone))} />
          ) : null}
        </RowGroup>
      ) : null}
      <VenueMap venue={address} />
      <DirectionsButtons venue={address} />
    </Section>
  );
}
