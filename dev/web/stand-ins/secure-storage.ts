import type { SecureStorage } from '../../../app/src/ports/storage';

export const secureStorage: SecureStorage = {
  read: () => Promise.resolve(localStorage.getItem('session')),
  write: (secret) => Promise.resolve(localStorage.setItem('session', secret)),
  clear: () => Promise.resolve(localStorage.removeItem('session')),
};
