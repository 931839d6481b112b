import type { Payments } from '../../../app/src/ports/payments';

export const payments: Payments = {};
