import type { Calendar } from '../../../app/src/ports/calendar';

export const calendar: Calendar = {};
