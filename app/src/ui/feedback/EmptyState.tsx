import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconShape } from '../content/Icon';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Column } from '../layout/stacks';
import { themedStyles } from '../theme/styles';
import { radius, space } from '../theme/tokens';

interface EmptyStateProps {
  icon: IconShape;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void; variant?: 'primary' | 'secondary' };
}

export function EmptyState({ icon, title, detail, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center" gap="lg" style={styles.state}>
      <View style={styles.stamp}>
        <Icon shape={icon} size={34} tone="muted" />
      </View>
      <Column gap="xs">
        <Text variant="title" isCentred>
          {title}
        </Text>
        {detail ? (
          <Text tone="muted" isCentred>
            {detail}
          </Text>
        ) : null}
      </Column>
      {action && <Button isCompact {...action} />}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  state: { paddingHorizontal: space.lg, paddingVertical: space.xxl + space.lg },
  stamp: {
    padding: space.xl,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.outline,
    transform: [{ rotate: '-8deg' }],
  },
}));
