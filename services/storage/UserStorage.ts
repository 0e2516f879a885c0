import AsyncStorage from "@react-native-async-storage/async-storage";

import { getUserKeyPrefix } from "./storageKeys";

/** One user's part of AsyncStorage. Keys are relative to the user's prefix. */
export class UserStorage {
  private readonly userPrefix: string;
  private isWritable = true;

  constructor(userId: string) {
    this.userPrefix = getUserKeyPrefix(userId);
  }

  getItem(key: string): Promise<string | null> {
    return AsyncStorage.getItem(this.userPrefix + key);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isWritable) await AsyncStorage.setItem(this.userPrefix + key, value);
  }

  removeItem(key: string): Promise<void> {
    return AsyncStorage.removeItem(this.userPrefix + key);
  }

  /** The items whose key starts with `keyPrefix`, by the rest of their key. */
  async listItems(keyPrefix: string): Promise<Map<string, string>> {
    const prefix = this.userPrefix + keyPrefix;
    const items = new Map<string, string>();
    for (const [key, value] of await AsyncStorage.multiGet(await listKeys(prefix))) {
      if (value !== null) items.set(key.slice(prefix.length), value);
    }
    return items;
  }

  async removeAllItems(): Promise<void> {
    await AsyncStorage.multiRemove(await listKeys(this.userPrefix));
  }

  /** Makes `setItem` do nothing, because requests and throttled writes can outlive a sign-out. */
  disableWrites(): void {
    this.isWritable = false;
  }
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
