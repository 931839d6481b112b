import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconShape } from '../content/Icon';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Row } from '../layout/stacks';
import { useIsLargeText } from '../theme/font-scale';
import { usePalette } from '../theme/styles';
import { type Accent, radius, space, tintOf, touchTarget } from '../theme/tokens';
import { useIosAnnouncement } from './use-ios-announcement';

interface NoticeProps {
  text: string;
  /** `brand` for an error, `gold` for a caution, `jade` for good news, `muted` for a plain fact. */
  tone?: Accent | 'muted';
  icon?: IconShape;
  action?: { label: string; onPress: () => void };
}

export function Notice({ text, tone = 'gold', icon = CircleAlert, action }: NoticeProps): ReactNode {
  const isError = tone === 'brand';
  useIosAnnouncement(isError ? text : null);
  const isStacked = useIsLargeText();
  return (
    <Row
      wraps={isStacked}
      justify="flex-end"
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'polite' : undefined}
      style={[styles.notice, { backgroundColor: usePalette()[tintOf(tone)] }]}
    >
      <Icon shape={icon} size={18} tone={tone} />
      <Text variant="detail" style={[styles.text, isStacked && styles.fullWidthText]}>
        {text}
      </Text>
      {action && <Button variant="plain" tone={tone === 'muted' ? 'brand' : tone} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { rowGap: 0, minHeight: touchTarget, paddingHorizontal: space.md, borderRadius: radius.field },
  text: { flex: 1, paddingVertical: space.sm },
  fullWidthText: { flexBasis: '80%' },
});
