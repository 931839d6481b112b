import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonStrings } from '../../i18n/common';
import { FontScaleLimit } from '../theme/font-scale';
import { usePalette } from '../theme/styles';
import { type Accent, radius, space, tintOf } from '../theme/tokens';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Accent | 'muted';
  icon?: IconShape;
}

/** A small fact that cannot be pressed: a status, a price, a mark. Put it in a `Row`. */
export function Pill({ label, tone = 'muted', icon }: PillProps): ReactNode {
  return (
    <View style={[styles.pill, { backgroundColor: usePalette()[tintOf(tone)] }]}>
      {icon && <Icon shape={icon} size={13} tone={tone} />}
      <Text variant="detail" tone={tone} isStrong>
        {label}
      </Text>
    </View>
  );
}

export function ExpertMark(): ReactNode {
  return (
    <FontScaleLimit limit="chrome">
      <Pill label={useCommonStrings()('expert')} tone="gold" icon={BadgeCheck} />
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: 22,
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
  },
});
