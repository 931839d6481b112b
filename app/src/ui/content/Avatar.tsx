import type { MemberSummary } from '@expat/contract/profiles';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/styles';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { Text } from './Text';

interface AvatarProps {
  /** Null for someone who has deleted their account. */
  member: Pick<MemberSummary, 'displayName' | 'photo'> | null;
  size?: number;
}

export function Avatar({ member, size = 40 }: AvatarProps): ReactNode {
  const styles = useStyles();
  const circle = { width: size, height: size, borderRadius: size / 2 };
  if (member?.photo) return <Picture photo={member.photo} size="thumb" style={circle} />;

  return (
    <View aria-hidden style={[styles.blank, circle]}>
      {member ? (
        <Text
          tone="gold"
          isStrong
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {[...member.displayName][0]?.toUpperCase()}
        </Text>
      ) : (
        <Icon shape={User} size={size * 0.5} tone="gold" />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  blank: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.goldTint },
}));
