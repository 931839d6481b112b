import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonStrings } from '../../i18n/common';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Column, Row } from '../layout/stacks';
import { FontScaleLimit } from '../theme/font-scale';
import { useEntrance } from '../theme/motion';
import { themedStyles } from '../theme/styles';
import { gutter, maxFontScales, radius, space } from '../theme/tokens';

export interface PanelProps {
  title: string;
  onClose: () => void;
  /** Fills the height, and leaves scrolling and gutters to its children, as a searchable list needs. */
  isTall?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The panel that rises from the bottom, for sheets, menus and questions alike. */
export function Panel({ title, onClose, isTall, footer, children }: PanelProps): ReactNode {
  const styles = useStyles();
  const t = useCommonStrings();
  const insets = useSafeAreaInsets();
  const entrance = useEntrance();
  const placement = {
    marginTop: insets.top + space.xl,
    paddingBottom: insets.bottom + space.lg,
    transform: [{ translateY: entrance.interpolate({ inputRange: [0, 1], outputRange: [120, 0] }) }],
  };

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: entrance }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, isTall && styles.fill, placement]}
        >
          <Row justify="space-between" style={styles.heading}>
            <Text variant="section" role="heading" maxFontSizeMultiplier={maxFontScales.pinned}>
              {title}
            </Text>
            <IconButton icon={X} label={t('close')} ground="inset" onPress={onClose} />
          </Row>
          {isTall ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer ? (
            <Column hasGutters gap="sm" style={styles.footer}>
              <FontScaleLimit limit="pinned">{footer}</FontScaleLimit>
            </Column>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { overflow: 'hidden', backgroundColor: palette.scrim },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  fill: { flex: 1 },
  heading: { paddingLeft: gutter, paddingRight: space.md, paddingVertical: space.md },
  content: { gap: space.lg, paddingHorizontal: gutter },
  footer: { paddingTop: space.lg },
}));
