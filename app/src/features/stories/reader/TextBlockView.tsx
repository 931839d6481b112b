import type { Span, TextBlock } from '@expat/contract/story-body/blocks';
import type { ReactNode } from 'react';
import { Text as InlineText, View } from 'react-native';
import { space, Text, themedStyles, typeScale } from '../../../ui';

export type Script = 'latin' | 'han';

interface TextBlockViewProps {
  block: TextBlock;
  script: Script;
  /** The position of a numbered item in its list, from 1. */
  itemNumber: number;
  onPressLink: (url: string) => void;
}

export function TextBlockView({ block, script, itemNumber, onPressLink }: TextBlockViewProps): ReactNode {
  const styles = useStyles();

  function renderSpan({ text, isBold, isItalic, href }: Span, index: number): ReactNode {
    if (!isBold && !isItalic && !href) return text;
    return (
      <InlineText
        key={index}
        role={href ? 'link' : undefined}
        onPress={href ? () => onPressLink(href) : undefined}
        style={[
          isBold && styles.bold,
          isItalic && script === 'latin' && styles.italic,
          href ? styles.link : null,
        ]}
      >
        {text}
      </InlineText>
    );
  }

  const spans = block.spans.map(renderSpan);
  const bodyText = (
    <Text variant="story" tone={block.type === 'quote' ? 'muted' : 'ink'} selectable style={styles[script]}>
      {spans}
    </Text>
  );

  switch (block.type) {
    case 'heading':
    case 'subheading':
      return (
        <Text
          variant={block.type === 'heading' ? 'section' : 'title'}
          role="heading"
          selectable
          style={styles.heading}
        >
          {spans}
        </Text>
      );
    case 'bulletItem':
    case 'numberedItem':
      return (
        <View style={styles.item}>
          <Text tone="brand" isStrong style={[styles[script], styles.marker]}>
            {block.type === 'bulletItem' ? '•' : `${itemNumber}.`}
          </Text>
          {bodyText}
        </View>
      );
    case 'quote':
      return <View style={styles.quote}>{bodyText}</View>;
    case 'paragraph':
      return <View style={styles.paragraph}>{bodyText}</View>;
  }
}

const { latin, han } = typeScale.story;

const useStyles = themedStyles((palette) => ({
  latin: { fontSize: latin[0], lineHeight: latin[1] },
  han: { fontSize: han[0], lineHeight: han[1], letterSpacing: 0.3 },
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  link: { color: palette.brand, textDecorationLine: 'underline' },
  paragraph: { paddingVertical: space.sm },
  heading: { paddingTop: space.xl, paddingBottom: space.xs },
  item: { flexDirection: 'row', gap: space.sm, paddingVertical: space.xs },
  marker: { minWidth: 20, flexShrink: 0, textAlign: 'center' },
  quote: {
    marginVertical: space.md,
    paddingLeft: space.lg,
    borderLeftWidth: 3,
    borderLeftColor: palette.brand,
  },
}));
