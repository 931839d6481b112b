import type { EventSummary } from '@expat/contract/events';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../i18n';
import { radius, Text, themedStyles } from '../../ui';

/** The month and day as a calendar leaf. Hidden from screen readers, since the full date is always beside it. */
export function DateBlock({ event }: { event: EventSummary }): ReactNode {
  const styles = useStyles();
  const start = DateTime.fromISO(event.startsAt, { zone: event.timeZone, locale: 'en-US' });
  const month = useLocale() === 'zh' ? `${start.month}月` : start.toFormat('MMM').toUpperCase();
  return (
    <View aria-hidden style={styles.block}>
      <Text variant="detail" tone="brand" isStrong isCentred maxFontSizeMultiplier={1.2} style={styles.month}>
        {month}
      </Text>
      <Text variant="section" isCentred maxFontSizeMultiplier={1.2} style={styles.day}>
        {start.day}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  block: {
    width: 52,
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  month: { fontSize: 11, lineHeight: 18, backgroundColor: palette.brandTint },
  day: { lineHeight: 32 },
}));
