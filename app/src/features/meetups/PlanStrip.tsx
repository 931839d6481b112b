import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import {
  Column,
  FontScaleLimit,
  gutter,
  Icon,
  type IconShape,
  Row,
  space,
  Text,
  themedStyles,
  Touchable,
} from '../../ui';

interface PlanStripProps {
  icon: IconShape;
  caption: string;
  title: string;
  actionLabel?: string;
  onPress: () => void;
}

/** A full-width bar for one plan. */
export function PlanStrip({ icon, caption, title, actionLabel, onPress }: PlanStripProps): ReactNode {
  return (
    <FontScaleLimit limit="chrome">
      <Touchable label={null} onPress={() => onPress()} style={useStyles().strip}>
        <Icon shape={icon} size={22} tone="jade" />
        <Column isFlexible>
          <Text variant="detail" tone="jade" numberOfLines={1}>
            {caption}
          </Text>
          <Row justify="space-between">
            <Text variant="label" numberOfLines={1}>
              {title}
            </Text>
            {actionLabel ? (
              <Column>
                <Text variant="detail" tone="jade" isStrong>
                  {actionLabel}
                </Text>
              </Column>
            ) : null}
          </Row>
        </Column>
        <Icon shape={ChevronRight} size={18} tone="jade" />
      </Touchable>
    </FontScaleLimit>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: gutter,
    paddingVertical: space.sm,
    backgroundColor: palette.jadeTint,
  },
}));
