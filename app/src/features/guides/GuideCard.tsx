import type { GuideSummary } from '@expat/contract/guides';
import BookOpen from 'lucide-react-native/icons/book-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { type ImageStyle, type StyleProp, View } from 'react-native';
import { useCommonStrings } from '../../i18n';
import { useNavigation } from '../../navigation';
import {
  BilingualName,
  Card,
  Column,
  ExpertMark,
  Icon,
  Picture,
  Pill,
  radius,
  Row,
  space,
  Text,
  themedStyles,
  Touchable,
  useIsLargeText,
} from '../../ui';
import { useStrings } from './strings';

interface GuideCardProps {
  guide: GuideSummary;
  /** `wide` puts the cover above the title, `compact` beside it. Large text always gets `wide`. */
  layout: 'wide' | 'compact';
  /** Set in a rail. Without it, the card fills its parent's width. */
  width?: number;
  /** Replaces the byline. */
  detail?: string;
}

export function GuideCard({ guide, layout, width, detail }: GuideCardProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const styles = useStyles();
  const navigation = useNavigation();
  const isWide = useIsLargeText() || layout === 'wide';
  const facts = [
    guide.venueCount > 0 && t('placeCount', { count: guide.venueCount }),
    detail ?? guide.expert?.displayName ?? t('byEditors'),
  ];

  return (
    <Touchable label={null} onPress={() => navigation.push('Guide', { guideId: guide.id })} style={{ width }}>
      <Card isBare style={[styles.card, !isWide && styles.compactCard]}>
        <GuideCover guide={guide} isWide={isWide} style={isWide ? styles.wideCover : styles.compactCover} />
        <Column gap="sm" justify="space-between" style={isWide ? styles.wideText : styles.compactText}>
          <BilingualName name={guide.title} numberOfLines={2} />
          <Row wraps gap="xs">
            <Text variant="detail" tone="muted" numberOfLines={1}>
              {facts.filter(Boolean).join(' · ')}
            </Text>
            {guide.expert && <ExpertMark />}
            {guide.status === 'hidden' && <Pill label={common('hidden')} icon={EyeOff} />}
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
}

interface GuideCoverProps {
  guide: GuideSummary;
  isWide: boolean;
  style: StyleProp<ImageStyle>;
}

function GuideCover({ guide, isWide, style }: GuideCoverProps): ReactNode {
  const styles = useStyles();
  if (guide.cover) return <Picture photo={guide.cover} size={isWide ? 'card' : 'thumb'} style={style} />;
  return (
    <View style={[styles.placeholder, style]}>
      <View style={styles.stamp}>
        <Icon shape={guide.kind === 'guide' ? BookOpen : ListOrdered} size={30} tone="gold" />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { flexGrow: 1 },
  compactCard: { flexDirection: 'row' },
  wideCover: { aspectRatio: 2 },
  compactCover: { width: 96, minHeight: 112 },
  wideText: { flexGrow: 1, padding: space.md },
  compactText: { flex: 1, padding: space.md },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.goldTint },
  stamp: {
    padding: space.md,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.gold,
    transform: [{ rotate: '-8deg' }],
  },
}));
