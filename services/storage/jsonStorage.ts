import AsyncStorage from "@react-native-async-storage/async-storage";

export async function readJson<Value>(key: string): Promise<Value | null> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? null : JSON.parse(json);
}

export function writeJson(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}
