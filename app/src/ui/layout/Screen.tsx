import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../data/live';
import { useCommonStrings } from '../../i18n/common';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { FontScaleLimit } from '../theme/font-scale';
import { themedStyles } from '../theme/styles';
import { gutter, space } from '../theme/tokens';
import { Header, type HeaderProps, TabAccessoryContext } from './Header';
import { Row } from './stacks';

interface ScreenFrameProps extends HeaderProps {
  /** Stays in reach at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Usually a `Scroll`, a `Loaded` or a `PagedList`. */
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, offline banner and keyboard. */
export function Screen({ footer, children, ...header }: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const t = useCommonStrings();
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(TabAccessoryContext) ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      <Header {...header} />
      {!useIsOnline() && (
        <Row justify="center" role="status" aria-live="polite" style={styles.offline}>
          <Icon shape={WifiOff} size={15} tone="gold" />
          <Text variant="detail" tone="gold" isStrong>
            {t('offline')}
          </Text>
        </Row>
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <View style={styles.body}>{children}</View>
        {footer ? (
          <View style={styles.footer}>
            <FontScaleLimit limit="pinned">{footer}</FontScaleLimit>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  body: { flex: 1 },
  offline: { paddingVertical: 6, backgroundColor: palette.goldTint },
  footer: {
    gap: space.sm,
    paddingHorizontal: gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.background,
  },
}));
