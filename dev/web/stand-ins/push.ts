import type { Push } from '../../../app/src/ports/push';

export const push: Push = {};
