import { type TranslatableKind, translation } from '@expat/contract/translation';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useState } from 'react';
import { useAction, useServiceConfig } from '../../data';
import { useLocale } from '../../i18n';
import { Column, Icon, space, Text, themedStyles, Touchable, touchTarget } from '../../ui';
import { isForeignText } from './language-detection';
import { useStrings } from './strings';

interface TranslateButtonProps {
  kind: TranslatableKind;
  /** For a bio, the member id. */
  id: string;
  /** The original, used only to decide whether to offer a translation. */
  text: string;
}

/** Goes under a text and shows its translation on request. Renders nothing without a configured translator. */
export function TranslateButton({ kind, id, text }: TranslateButtonProps): ReactNode {
  const locale = useLocale();
  const config = useServiceConfig();
  if (!config?.translation || !isForeignText(text, locale)) return null;
  // The key discards a translation when the original is edited or the locale changes.
  return <TranslationToggle key={`${locale} ${text}`} kind={kind} id={id} />;
}

function TranslationToggle({ kind, id }: Omit<TranslateButtonProps, 'text'>): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const targetLocale = useLocale();
  const [translatedText, setTranslatedText] = useState<string | null>(null);
  const translate = useAction(translation.translateContent, {
    onSuccess: ({ text }) => setTranslatedText(text),
  });
  const isTranslated = translatedText !== null;
  const idleLabel = t(isTranslated ? 'hideTranslation' : 'translate');

  return (
    <Column>
      {isTranslated && (
        <Column aria-live="polite" style={styles.translation}>
          <Text selectable>{translatedText}</Text>
          <Text variant="detail" tone="muted">
            {t('machineTranslation')}
          </Text>
        </Column>
      )}
      <Touchable
        label={null}
        disabled={translate.isRunning}
        onPress={() => (isTranslated ? setTranslatedText(null) : translate.run({ kind, id, targetLocale }))}
        style={styles.toggle}
      >
        <Icon shape={Languages} size={15} tone="muted" />
        <Text variant="detail" tone="muted" isStrong>
          {translate.isRunning ? t('translating') : idleLabel}
        </Text>
      </Touchable>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  translation: {
    marginTop: space.sm,
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderLeftColor: palette.outline,
  },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    minHeight: touchTarget,
    minWidth: touchTarget,
    marginVertical: -space.sm,
  },
}));
