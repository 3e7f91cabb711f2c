import type { Secrets } from './secrets';

/** A browser has no keychain, which is one reason why the web build is only a preview. */
export const secrets: Secrets = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
