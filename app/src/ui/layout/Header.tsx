import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonStrings } from '../../i18n/common';
import { useNavigation } from '../../navigation/routes';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { FontScaleLimit } from '../theme/font-scale';
import { gutter, space } from '../theme/tokens';
import { Row } from './stacks';
import { useHardwareBack } from './use-hardware-back';

/** What ends the header of every tab. Screens outside the tabs get null. */
export const TabAccessoryContext = createContext<ReactNode>(null);

export interface HeaderProps {
  title?: ReactNode;
  actions?: ReactNode;
  /** Replaces going back, for Android's back button too. Null omits the header's button. */
  onBack?: (() => void) | null;
}

export function Header({ title, actions, onBack }: HeaderProps): ReactNode {
  const t = useCommonStrings();
  const navigation = useNavigation();
  const tabAccessory = useContext(TabAccessoryContext);
  const hasBack = !tabAccessory && onBack !== null;
  useHardwareBack(useIsFocused() ? onBack : null);

  return (
    <FontScaleLimit limit="chrome">
      <Row gap="none" style={[styles.header, hasBack && styles.withBack]}>
        {hasBack && (
          <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack ?? (() => navigation.goBack())} />
        )}
        <Row isFlexible>
          {typeof title === 'string' ? (
            <Text variant={tabAccessory ? 'display' : 'title'} role="heading" numberOfLines={1}>
              {title}
            </Text>
          ) : (
            title
          )}
        </Row>
        {actions}
        {tabAccessory}
      </Row>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingLeft: gutter, paddingRight: space.md },
  withBack: { paddingLeft: space.xs },
});
