import type { Calendar } from '../src/ports/calendar';

export const calendar: Calendar = {};
