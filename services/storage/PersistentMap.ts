import type { UserStorage } from "./UserStorage";

/**
 * A map that is read synchronously from memory and written through to AsyncStorage.
 * Each entry has its own storage key, because Android cannot read a value over about 2 MB.
 */
export class PersistentMap<Value> {
  private readonly listeners = new Set<() => void>();

  private constructor(
    private readonly storage: UserStorage,
    private readonly keyPrefix: string,
    private entries: ReadonlyMap<string, Value>,
  ) {}

  static async load<Value>(storage: UserStorage, keyPrefix: string): Promise<PersistentMap<Value>> {
    const entries = new Map<string, Value>();
    for (const [key, json] of await storage.listItems(keyPrefix))
      entries.set(key, JSON.parse(json));
    return new PersistentMap(storage, keyPrefix, entries);
  }

  getSnapshot = (): ReadonlyMap<string, Value> => this.entries;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  get(key: string): Value | undefined {
    return this.entries.get(key);
  }

  /** Updates memory at once. The promise resolves when the value is on disk. */
  set(key: string, value: Value): Promise<void> {
    const write = this.storage.setItem(this.keyPrefix + key, JSON.stringify(value));
    this.replaceEntries(new Map(this.entries).set(key, value));
    return write;
  }

  delete(key: string): Promise<void> {
    const removal = this.storage.removeItem(this.keyPrefix + key);
    const entries = new Map(this.entries);
    if (entries.delete(key)) this.replaceEntries(entries);
    return removal;
  }

  async deleteWhere(predicate: (value: Value, key: string) => boolean): Promise<void> {
    const matchingEntries = Array.from(this.entries).filter(([key, value]) =>
      predicate(value, key),
    );
    await Promise.all(matchingEntries.map(([key]) => this.delete(key)));
  }

  private replaceEntries(entries: ReadonlyMap<string, Value>): void {
    this.entries = entries;
    this.listeners.forEach((listener) => listener());
  }
}
