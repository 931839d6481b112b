import type { ChatSummary } from '@expat/contract/chat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNavigation } from '../../navigation';
import {
  Avatar,
  Column,
  Divider,
  radius,
  Rail,
  space,
  Text,
  themedStyles,
  Touchable,
  useFontScale,
} from '../../ui';
import { useStrings } from './strings';

const matchWidth = 72;

export function NewMatches({ chats }: { chats: ChatSummary[] }): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const navigation = useNavigation();
  const maxWidth = matchWidth * useFontScale();
  return (
    <Column gap="md">
      <Text variant="label" role="heading">
        {t('newMatches')}
      </Text>
      <Rail>
        {chats.map(({ matchId, member, kind }) => (
          <Touchable
            key={matchId}
            label={member.displayName}
            onPress={() => navigation.navigate('Chat', { matchId })}
            style={[styles.match, { maxWidth }]}
          >
            <View style={[styles.ring, styles[kind]]}>
              <Avatar member={member} size={64} />
            </View>
            <Text variant="detail" isCentred numberOfLines={1}>
              {member.displayName}
            </Text>
          </Touchable>
        ))}
      </Rail>
      <Divider />
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  match: { alignItems: 'center', gap: space.xs },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.round },
  friends: { borderColor: palette.jade },
  dating: { borderColor: palette.plum },
}));
