import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from '../content/Icon';
import { Text } from '../content/Text';
import { useIsLargeText } from '../theme/font-scale';
import { space, type Tone } from '../theme/tokens';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconShape;
  /** Takes the icon's place, as an avatar does. */
  leading?: ReactNode;
  /** Takes the chevron's place. In a row that can be pressed, it must not be a control. */
  trailing?: ReactNode;
  tone?: Tone;
  onPress?: () => void;
}

/** A row of a menu or a list. It has no side padding of its own. */
export function ListRow({ title, detail, icon, leading, trailing, tone, onPress }: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isLargeText && styles.wrappingRow];
  const content = (
    <>
      {icon ? <Icon shape={icon} size={22} tone={tone ?? 'muted'} /> : leading}
      <View style={[styles.words, isLargeText && styles.wideWords]}>
        <Text tone={tone}>{title}</Text>
        {detail ? (
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? <Icon shape={ChevronRight} size={18} tone="muted" /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable label={null} onPress={() => onPress()} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  // Together these move a wide `trailing` to a line of its own.
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wideWords: { flexBasis: '45%' },
});
