import type { ChatHeader } from '@expat/contract/chat';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '../../navigation';
import { Avatar, Pill, space, Text, Touchable, touchTarget } from '../../ui';
import { useStrings } from './strings';

export function ChatTitle({ header: { member, kind } }: { header: ChatHeader }): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <Touchable
      label={null}
      onPress={() => navigation.navigate('Member', { memberId: member.id })}
      style={styles.title}
    >
      <Avatar member={member} size={36} />
      <Text variant="title" numberOfLines={1}>
        {member.displayName}
      </Text>
      <Pill label={t(kind)} tone={kind === 'dating' ? 'plum' : 'jade'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: space.sm, minHeight: touchTarget },
});
