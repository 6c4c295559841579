import type { StorageService } from '@/services/Services';

function createMemoryStorage(items: Map<string, string>): StorageService {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** Holds its records in `items`, unless it is given a backend. */
export class FakeStorage implements StorageService {
  readonly items = new Map<string, string>();
  shouldFailRead: (key: string) => boolean = () => false;
  shouldFailWrite: (key: string) => boolean = () => false;

  private readonly backend: StorageService;

  constructor(backend?: StorageService) {
    this.backend = backend ?? createMemoryStorage(this.items);
  }

  async getItem(key: string) {
    if (this.shouldFailRead(key)) throw new Error(`Simulated failure reading ${key}`);
    return this.backend.getItem(key);
  }

  async setItem(key: string, value: string) {
    if (this.shouldFailWrite(key)) throw new Error(`Simulated failure writing ${key}`);
    return this.backend.setItem(key, value);
  }

  removeItem(key: string) {
    return this.backend.removeItem(key);
  }
}
