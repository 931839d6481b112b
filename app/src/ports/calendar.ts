export interface CalendarEntry {
  title: string;
  startsAt: Date;
  endsAt: Date;
  location: string;
  notes: string;
}

export interface Calendar {
  /** Opens the system calendar on the entry. The member saves or cancels it there. */
  addEntry(entry: CalendarEntry): Promise<'opened' | 'denied'>;
}
