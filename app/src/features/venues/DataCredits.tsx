import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useErrorText } from '../../i18n';
import { useDevice } from '../../ports/device';
import { Icon, ListRow, RowGroup, Section, toast } from '../../ui';
import { useStrings } from './strings';

// Each credit is worded as its licence asks, so it is not translated.
const sources = [
  {
    credit: '© OpenStreetMap contributors',
    usage: 'creditVenues',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { credit: 'GeoNames', usage: 'creditCities', url: 'https://www.geonames.org' },
  { credit: 'IP Geolocation by DB-IP', usage: 'creditWorldIp', url: 'https://db-ip.com' },
  { credit: 'ip2region', usage: 'creditMainlandIp', url: 'https://github.com/lionsoul2014/ip2region' },
  { credit: 'Natural Earth', usage: 'creditLand', url: 'https://www.naturalearthdata.com' },
] as const;

export function DataCredits(): ReactNode {
  const t = useStrings();
  const errorText = useErrorText();
  const { otherApps } = useDevice();
  return (
    <Section title={t('dataCredits')}>
      <RowGroup>
        {sources.map(({ credit, usage, url }) => (
          <ListRow
            key={url}
            title={credit}
            detail={t(usage)}
            trailing={<Icon shape={ExternalLink} size={18} tone="muted" />}
            onPress={() => void otherApps.open(url).catch((error: Error) => toast.error(errorText(error)))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
