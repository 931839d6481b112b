import type { Guide } from '@expat/contract/guides';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../i18n';
import { Card, Column, Pill, radius, Row, space, Text, themedStyles } from '../../ui';
import { SaveVenueButton, VenueRow } from '../venues';
import { useStrings } from './strings';

export function GuideEntries({ entries }: { entries: Guide['entries'] }): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const locale = useLocale();
  return (
    <Column gap="md">
      {entries.map(({ venue, note, isClosed }, index) => {
        const noteText = note[locale] || note.en || note.zh;
        return (
          <Card key={venue.id} testID="guide-entry" style={styles.card}>
            <View style={styles.number}>
              <Text variant="detail" tone="onAccent" isStrong isCentred allowFontScaling={false}>
                {index + 1}
              </Text>
            </View>
            <VenueRow venue={venue} trailing={<SaveVenueButton venue={venue} style={styles.saveButton} />} />
            {isClosed && (
              <Row>
                <Pill label={t('closed')} tone="gold" />
              </Row>
            )}
            {noteText ? <Text>{noteText}</Text> : null}
          </Card>
        );
      })}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { padding: space.md },
  number: {
    position: 'absolute',
    zIndex: 1,
    top: 5,
    left: 5,
    width: 28,
    height: 28,
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: palette.surface,
    backgroundColor: palette.brand,
    pointerEvents: 'none',
  },
  saveButton: { marginRight: -space.sm },
}));
