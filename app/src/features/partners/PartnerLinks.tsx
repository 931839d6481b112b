import { type PartnerKind, partnerKindLabels } from '@expat/contract/labels/partners';
import { getPartnerHost, type PartnerLink } from '@expat/contract/partner-links';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Bike from 'lucide-react-native/icons/bike';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Landmark from 'lucide-react-native/icons/landmark';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Ticket from 'lucide-react-native/icons/ticket';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';
import { useLocale } from '../../i18n';
import {
  Column,
  Icon,
  type IconShape,
  radius,
  Row,
  Section,
  space,
  Text,
  themedStyles,
  Touchable,
  useIsLargeText,
  useOpenUrl,
} from '../../ui';
import { useStrings } from './strings';

const minTileWidth = 168;

const partnerIcons: Record<PartnerKind, IconShape> = {
  reservation: ConciergeBell,
  delivery: Bike,
  hotel: BedDouble,
  train: TrainFront,
  tours: Ticket,
  shopping: ShoppingBag,
  culture: Landmark,
};

/** One tile per link, showing its destination host. Renders nothing for an empty list. */
export function PartnerLinks({ links }: { links: PartnerLink[] }): ReactNode {
  const t = useStrings();
  if (links.length === 0) return null;
  return (
    <Section title={t('title')}>
      <Row wraps align="stretch">
        {links.map((link) => (
          <PartnerTile key={link.kind} link={link} />
        ))}
      </Row>
      <Text variant="detail" tone="muted">
        {t('disclosure')}
      </Text>
    </Section>
  );
}

function PartnerTile({ link }: { link: PartnerLink }): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const action = partnerKindLabels[link.kind][useLocale()];
  const flexBasis = useIsLargeText() ? '100%' : minTileWidth;
  const host = getPartnerHost(link);
  return (
    <Touchable
      label={t('linkLabel', { action, host })}
      onPress={() => openUrl(link.url)}
      style={[styles.tile, { flexBasis }]}
    >
      <Icon shape={partnerIcons[link.kind]} size={22} tone="brand" />
      <Column isFlexible>
        <Text variant="label">{action}</Text>
        <Text variant="detail" tone="muted">
          {host}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
}));
