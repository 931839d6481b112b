import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { viewDocument } from '@react-native-documents/viewer';
import { Platform } from 'react-native';
import { presentEventCreatingDialog } from 'react-native-add-calendar-event';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { Calendar } from '../src/ports/calendar';
import { buildICalendar } from './icalendar';

/** Uses EventKit's editor, because iOS does not import an iCalendar file that an app previews. */
const iosCalendar: Calendar = {
  async addEntry({ startsAt, endsAt, ...textFields }) {
    if ((await request(PERMISSIONS.IOS.CALENDARS_WRITE_ONLY)) !== 'granted') return 'denied';
    await presentEventCreatingDialog({
      ...textFields,
      startDate: startsAt.toISOString(),
      endDate: endsAt.toISOString(),
    });
    return 'opened';
  },
};

/** Passes an iCalendar file to the calendar app, which needs no calendar permission. */
const androidCalendar: Calendar = {
  async addEntry(entry) {
    const path = `${CachesDirectoryPath}/plan.ics`;
    await writeFile(path, buildICalendar(entry));
    await viewDocument({ uri: `file://${path}`, mimeType: 'text/calendar' });
    return 'opened';
  },
};

export const calendar = Platform.OS === 'ios' ? iosCalendar : androidCalendar;
