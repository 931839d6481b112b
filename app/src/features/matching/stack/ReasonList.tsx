import { cuisineLabels } from '@expat/contract/labels/cuisines';
import { interestLabels } from '@expat/contract/labels/interests';
import type { Reason } from '@expat/contract/matching';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Languages from 'lucide-react-native/icons/languages';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stamp from 'lucide-react-native/icons/stamp';
import Star from 'lucide-react-native/icons/star';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useFormat, useLocale } from '../../../i18n';
import { type Accent, Column, Icon, type IconShape, Row, Text } from '../../../ui';
import { useProfileLabels } from '../../profiles';
import { getVenueName } from '../../venues';
import { useStrings } from '../strings';

const reasonIcons: Record<Reason['kind'], IconShape> = {
  interests: Sparkles,
  tastes: Utensils,
  countries: Stamp,
  speaksWhatYouLearn: Languages,
  learnsWhatYouSpeak: Languages,
  languages: MessagesSquare,
  savedVenues: Bookmark,
  ratedVenues: Star,
};

export function ReasonList({ reasons, tone }: { reasons: Reason[]; tone: Accent }): ReactNode {
  const t = useStrings();
  const locale = useLocale();
  const format = useFormat();
  const { formatLanguages, formatRegions } = useProfileLabels();

  function formatItems({ kind, items }: Reason): string {
    switch (kind) {
      case 'interests':
        return format.list(items.map((id) => interestLabels[id][locale]));
      case 'tastes':
        return format.list(items.map((id) => cuisineLabels[id][locale]));
      case 'countries':
        return formatRegions(items);
      case 'savedVenues':
      case 'ratedVenues':
        return format.list(items.map((venue) => getVenueName(venue, locale)));
      default:
        return formatLanguages(items);
    }
  }

  return (
    <Column gap="sm">
      {reasons.map((reason) => (
        <Row key={reason.kind}>
          <Icon shape={reasonIcons[reason.kind]} size={17} tone={tone} />
          <Text variant="detail" isStrong>
            {t(reason.kind, { names: formatItems(reason) })}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
