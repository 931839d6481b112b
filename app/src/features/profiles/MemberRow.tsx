import type { MemberSummary } from '@expat/contract/profiles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonStrings } from '../../i18n';
import { useNavigation } from '../../navigation';
import {
  Avatar,
  Column,
  ExpertMark,
  Row,
  space,
  Text,
  Touchable,
  touchTarget,
  useIsLargeText,
} from '../../ui';

interface MemberRowProps {
  /** Null for a deleted account, whose row cannot be pressed. */
  member: MemberSummary | null;
  detail?: string;
  /** Precedes the avatar, inside the pressable area. */
  leading?: ReactNode;
  /** Rendered outside the pressable area, so it may be a control. */
  trailing?: ReactNode;
  avatarSize?: number;
  /** Replaces opening the member's profile. */
  onPress?: () => void;
}

/** A member's avatar, name and Expert mark, for lists and bylines. */
export function MemberRow({
  member,
  detail,
  leading,
  trailing,
  avatarSize,
  onPress,
}: MemberRowProps): ReactNode {
  const common = useCommonStrings();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const identityStyle = [styles.identity, isLargeText && styles.wideIdentity];
  const content = (
    <>
      {leading}
      <Avatar member={member} size={avatarSize} />
      <Column isFlexible>
        <Row wraps style={styles.name}>
          <Text variant="label" tone={member ? 'ink' : 'muted'} numberOfLines={1}>
            {member?.displayName ?? common('formerMember')}
          </Text>
          {member?.isExpert && <ExpertMark />}
        </Row>
        {detail ? (
          <Text variant="detail" tone="muted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </Column>
    </>
  );

  return (
    <Row wraps={isLargeText} justify="flex-end">
      {member ? (
        <Touchable
          label={null}
          onPress={onPress ?? (() => navigation.navigate('Member', { memberId: member.id }))}
          style={identityStyle}
        >
          {content}
        </Touchable>
      ) : (
        <Row style={identityStyle}>{content}</Row>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: touchTarget },
  // Leaves room for an icon button, and moves a wider control to the next line.
  wideIdentity: { flexBasis: '70%' },
  name: { rowGap: 0 },
});
