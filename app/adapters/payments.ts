import type { Payments } from '../src/ports/payments';

export const payments: Payments = {};
