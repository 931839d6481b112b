import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Redo from 'lucide-react-native/icons/redo-2';
import TextQuote from 'lucide-react-native/icons/text-quote';
import Undo from 'lucide-react-native/icons/undo-2';
import Video from 'lucide-react-native/icons/video';
import { type ReactNode, type RefObject, useState } from 'react';
import { ScrollView } from 'react-native';
import type { RichTextHandle, TextFormat } from '../../../ports/rich-text';
import { Icon, type IconShape, radius, space, themedStyles, Touchable, touchTarget } from '../../../ui';
import { useStrings } from '../strings';
import { LinkSheet } from './LinkSheet';

const formatIcons: [TextFormat, IconShape][] = [
  ['heading', Heading],
  ['bold', Bold],
  ['quote', TextQuote],
  ['bulletList', List],
  ['numberedList', ListOrdered],
];

interface ToolButtonProps {
  icon: IconShape;
  label: string;
  isActive?: boolean;
  onPress: () => void;
}

function ToolButton({ icon, label, isActive, onPress }: ToolButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      role={isActive === undefined ? 'button' : 'switch'}
      aria-checked={isActive}
      onPress={() => onPress()}
      style={[styles.button, isActive && styles.activeButton]}
    >
      <Icon shape={icon} size={21} tone={isActive ? 'brand' : 'ink'} />
    </Touchable>
  );
}

interface EditorToolbarProps {
  editor: RefObject<RichTextHandle | null>;
  activeFormats: TextFormat[];
  onInsertMedia: (kind: 'photo' | 'video') => void;
}

export function EditorToolbar({ editor, activeFormats, onInsertMedia }: EditorToolbarProps): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const [isLinkSheetOpen, setLinkSheetOpen] = useState(false);

  return (
    <>
      <ScrollView
        horizontal
        role="toolbar"
        accessibilityLabel={t('formatting')}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.toolbar}
        contentContainerStyle={styles.buttons}
      >
        <ToolButton icon={ImagePlus} label={t('insert_photo')} onPress={() => onInsertMedia('photo')} />
        <ToolButton icon={Video} label={t('insert_video')} onPress={() => onInsertMedia('video')} />
        {formatIcons.map(([format, icon]) => (
          <ToolButton
            key={format}
            icon={icon}
            label={t(format)}
            // The editor does not report whether the caret is in a quote.
            isActive={format === 'quote' ? undefined : activeFormats.includes(format)}
            onPress={() => editor.current?.toggleFormat(format)}
          />
        ))}
        <ToolButton icon={Link} label={t('insertLink')} onPress={() => setLinkSheetOpen(true)} />
        <ToolButton icon={Undo} label={t('undo')} onPress={() => editor.current?.undo()} />
        <ToolButton icon={Redo} label={t('redo')} onPress={() => editor.current?.redo()} />
        <ToolButton icon={KeyboardOff} label={t('hideKeyboard')} onPress={() => editor.current?.blur()} />
      </ScrollView>
      {isLinkSheetOpen && (
        <LinkSheet
          onInsert={(text, url) => editor.current?.insertLink(text, url)}
          onClose={() => setLinkSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  toolbar: { flexGrow: 0, flexShrink: 0, borderTopWidth: 1, borderTopColor: palette.hairline },
  buttons: { paddingHorizontal: space.md, paddingVertical: space.xs },
  button: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  activeButton: { backgroundColor: palette.brandTint },
}));
