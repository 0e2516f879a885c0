import { createContext } from "react";

import type { UserData } from "@/services/userData";

import { useRequiredContext } from "./useRequiredContext";

export const UserDataContext = createContext<UserData | null>(null);

export function useUserData(): UserData {
  return useRequiredContext(UserDataContext, "UserDataContext");
}
