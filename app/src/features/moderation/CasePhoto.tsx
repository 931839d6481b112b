import { moderation } from '@expat/contract/moderation';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useApiQuery } from '../../data';
import { Icon, radius, themedStyles, Touchable } from '../../ui';
import { useStrings } from './strings';

/** Starts as a thumbnail, because reported photos can be disturbing. A press enlarges it, or retries a failed load. */
export function CasePhoto({ caseId, photoId }: { caseId: string; photoId: string }): ReactNode {
  const styles = useStyles();
  const t = useStrings();
  const [isExpanded, setExpanded] = useState(false);
  const { data, error, reload } = useApiQuery(moderation.getCasePhoto, { caseId, photoId });

  return (
    <Touchable
      label={t('photo')}
      aria-expanded={isExpanded}
      onPress={() => (data ? setExpanded(!isExpanded) : void reload())}
      style={[styles.frame, isExpanded && styles.expanded]}
    >
      {data ? (
        <Image
          source={{ uri: data.dataUri }}
          resizeMode={isExpanded ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        error && <Icon shape={ImageOff} tone="muted" />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    width: 96,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: palette.inset,
  },
  expanded: { width: '100%', aspectRatio: 3 / 4 },
}));
