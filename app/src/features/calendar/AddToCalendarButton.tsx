import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../ports/device';
import { Button, toast, useDialogs } from '../../ui';
import { useStrings } from './strings';

const entryDurationMs = 2 * 60 * 60 * 1000;

interface AddToCalendarButtonProps {
  /** `startsAt` is an ISO instant. Events and meet-ups have no end time, so the entry lasts two hours. */
  entry: { title: string; startsAt: string; location: string; notes?: string };
}

export function AddToCalendarButton({ entry }: AddToCalendarButtonProps): ReactNode {
  const t = useStrings();
  const { calendar, permissions } = useDevice();
  const { confirm } = useDialogs();

  async function addEntry(): Promise<void> {
    const { title, startsAt, location, notes = '' } = entry;
    const result = await calendar.addEntry({
      title,
      location,
      notes,
      startsAt: new Date(startsAt),
      endsAt: new Date(Date.parse(startsAt) + entryDurationMs),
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
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
