import Constants from "expo-constants";
import { Platform } from "react-native";

import { appleSignIn } from "./appleSignIn";
import { createGoogleSignIn } from "./googleSignIn";
import type { PlatformSignIn } from "./PlatformSignIn";

/** Apple on iOS, and Google if this platform's client id was set at build time. */
export function listPlatformSignIns(): PlatformSignIn[] {
  const isIos = Platform.OS === "ios";
  const googleClientId = isIos
    ? process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
    : process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID;
  const applicationId = isIos
    ? Constants.expoConfig?.ios?.bundleIdentifier
    : Constants.expoConfig?.android?.package;

  const signIns = isIos ? [appleSignIn] : [];
  if (googleClientId && applicationId)
    signIns.push(createGoogleSignIn(googleClientId, applicationId));
  return signIns;
}
