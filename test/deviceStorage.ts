import { UserStorage } from "@/services/storage/UserStorage";
import { loadUserData } from "@/services/userData";

/** Loads Maya's data from storage, as a launch does. */
export function loadTestUserData() {
  return loadUserData("maya", "http://127.0.0.1");
}

export async function listStoredUserKeys() {
  return [...(await new UserStorage("maya").listItems("")).keys()].sort();
}
