import { v7 } from 'uuid';

/** The id of something about to be made. Ids that rise with time keep the server's indexes compact. */
export function newId(): string {
  return v7();
}
