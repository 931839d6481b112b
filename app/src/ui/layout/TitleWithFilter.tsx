import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon, type IconShape } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { useFontScale } from '../theme/font-scale';
import { themedStyles } from '../theme/styles';
import { radius, space, touchTarget } from '../theme/tokens';
import { Row } from './stacks';

interface TitleWithFilterProps {
  title: string;
  icon: IconShape;
  /** The filter in effect. It is truncated to fit beside the title. */
  valueText: string;
  /** The button's accessibility label. */
  label: string;
  onPress: () => void;
}

// In points. On a narrower screen the icon would truncate a short city name.
const minWidthForIcon = 360;

/** The title of a tab, followed by a button that shows and changes its filter. */
export function TitleWithFilter({ title, icon, valueText, label, onPress }: TitleWithFilterProps): ReactNode {
  const styles = useStyles();
  const hasIcon = useWindowDimensions().width / useFontScale() >= minWidthForIcon;
  return (
    <Row isFlexible justify="space-between">
      <Text variant="display" role="heading" style={styles.title}>
        {title}
      </Text>
      <Touchable label={label} onPress={() => onPress()} style={styles.target}>
        <Row style={styles.pill}>
          {hasIcon && <Icon shape={icon} size={16} />}
          <Text variant="detail" isStrong numberOfLines={1}>
            {valueText}
          </Text>
        </Row>
      </Touchable>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  title: { flexShrink: 0 },
  target: { flexShrink: 1, justifyContent: 'center', minHeight: touchTarget },
  pill: {
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: palette.inset,
  },
}));
