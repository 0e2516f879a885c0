import AsyncStorage from "@react-native-async-storage/async-storage";

import { listKeys, writeJson } from "./jsonStorage";

/**
 * A map that is read synchronously from memory and written through to AsyncStorage.
 * Each entry has its own storage key, because Android cannot read a value over about 2 MB.
 */
export class PersistentMap<Value> {
  private readonly listeners = new Set<() => void>();

  private constructor(
    private readonly keyPrefix: string,
    private entries: ReadonlyMap<string, Value>,
  ) {}

  static async load<Value>(keyPrefix: string): Promise<PersistentMap<Value>> {
    const entries = new Map<string, Value>();
    for (const [storageKey, json] of await AsyncStorage.multiGet(await listKeys(keyPrefix))) {
      if (json !== null) entries.set(storageKey.slice(keyPrefix.length), JSON.parse(json));
    }
    return new PersistentMap(keyPrefix, entries);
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
    const write = writeJson(this.keyPrefix + key, value);
    this.replaceEntries(new Map(this.entries).set(key, value));
    return write;
  }

  delete(key: string): Promise<void> {
    const removal = AsyncStorage.removeItem(this.keyPrefix + key);
    const entries = new Map(this.entries);
    if (entries.delete(key)) this.replaceEntries(entries);
    return removal;
  }

  private replaceEntries(entries: ReadonlyMap<string, Value>): void {
    this.entries = entries;
    this.listeners.forEach((listener) => listener());
  }
}
