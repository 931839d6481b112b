import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { useIsLargeText } from '../theme/font-scale';
import { gutter, type Space, space } from '../theme/tokens';
import { Column, Row } from './stacks';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="md">
      <Row justify="space-between" wraps={useIsLargeText()}>
        <Text variant="section" role="heading">
          {title}
        </Text>
        {action && <Button variant="plain" {...action} style={styles.action} />}
      </Row>
      {children}
    </Column>
  );
}

/** Scrolls sideways. It sits inside the gutters and reaches past them to the edges of the screen. */
export function Rail({ gap = 'md', children }: { gap?: Space; children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={{ gap: space[gap], paddingHorizontal: gutter }}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  action: { margin: -space.sm },
  rail: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter },
});
