import type { Push } from '../src/ports/push';

export const push: Push | undefined = undefined;
