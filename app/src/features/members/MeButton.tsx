import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '../../navigation';
import { Touchable, touchTarget } from '../../ui';
import { OwnAvatar } from '../profiles';
import { useStrings } from './strings';
import { UnreadBadge } from './UnreadBadge';

export function MeButton(): ReactNode {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <View>
      <Touchable label={t('me')} onPress={() => navigation.navigate('Me')} style={styles.target}>
        <OwnAvatar size={36} />
      </Touchable>
      {/* Outside the button, whose label would hide the count from screen readers. */}
      <View style={styles.badge}>
        <UnreadBadge />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { width: touchTarget, height: touchTarget, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
