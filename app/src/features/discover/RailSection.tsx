import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useCommonStrings } from '../../i18n';
import { gutter, Rail, Section, useFontScale } from '../../ui';

const minPeekWidth = 24;
const minLandscapeCardWidth = 200;

interface RailSectionProps<Item> {
  title: string;
  items: Item[];
  /** Scaled with the text, and reduced on a narrow screen so that the next card stays partly visible. */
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
  const contentWidth = useWindowDimensions().width - 2 * gutter;
  const scaledCardWidth = cardWidth * useFontScale();
  if (items.length === 0) return null;

  // A single landscape card would leave an empty strip beside it.
  const isFullWidth = items.length === 1 && cardWidth >= minLandscapeCardWidth;
  const width = isFullWidth ? contentWidth : Math.min(scaledCardWidth, contentWidth - minPeekWidth);
  return (
    <Section title={title} action={onSeeAll && { label: common('seeAll'), onPress: onSeeAll }}>
      <Rail>{items.map((item) => renderCard(item, width))}</Rail>
    </Section>
  );
}
