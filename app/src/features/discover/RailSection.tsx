import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useCommonStrings } from '../../i18n';
import { gutter, Rail, Section } from '../../ui';

const minPeekWidth = 24;

interface RailSectionProps<Item> {
  title: string;
  items: Item[];
  /** Reduced on a narrow screen, so that the next card stays partly visible. */
  cardWidth: number;
  /** Returns a keyed card. */
  renderCard: (item: Item, width: number) => ReactNode;
  onSeeAll?: () => void;
}

/** A titled horizontal list. Renders nothing when `items` is empty. */
export function RailSection<Item>({
  title,
  items,
  cardWidth,
  renderCard,
  onSeeAll,
}: RailSectionProps<Item>): ReactNode {
  const common = useCommonStrings();
  const maxWidth = useWindowDimensions().width - 2 * gutter - minPeekWidth;
  if (items.length === 0) return null;
  return (
    <Section title={title} action={onSeeAll && { label: common('seeAll'), onPress: onSeeAll }}>
      <Rail>{items.map((item) => renderCard(item, Math.min(cardWidth, maxWidth)))}</Rail>
    </Section>
  );
}
