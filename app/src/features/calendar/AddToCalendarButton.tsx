import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useDevice } from '../../ports/device';
import { Button, toast, useDialogs } from '../../ui';
import { useStrings } from './strings';

const defaultDurationMs = 2 * 60 * 60 * 1000;

interface AddToCalendarButtonProps {
  /** Times are ISO instants. Without `endsAt`, the entry lasts two hours. */
  entry: { title: string; startsAt: string; endsAt?: string; location?: string; notes?: string };
  style?: StyleProp<ViewStyle>;
}

export function AddToCalendarButton({ entry, style }: AddToCalendarButtonProps): ReactNode {
  const t = useStrings();
  const { calendar, permissions } = useDevice();
  const { confirm } = useDialogs();

  async function addEntry(): Promise<void> {
    const { title, startsAt, endsAt, location = '', notes = '' } = entry;
    const result = await calendar.addEntry({
      title,
      location,
      notes,
      startsAt: new Date(startsAt),
      endsAt: new Date(endsAt ?? Date.parse(startsAt) + defaultDurationMs),
    });
    if (result === 'denied') {
      confirm({
        title: t('accessDenied'),
        message: t('howToAllow'),
        confirmLabel: t('openSettings'),
        onConfirm: () => void permissions.openSettings(),
      });
    }
  }

  return (
    <Button
      label={t('addToCalendar')}
      icon={CalendarPlus}
      variant="secondary"
      isCompact
      onPress={() => void addEntry().catch(() => toast.error(t('openFailed')))}
      style={style}
    />
  );
}
