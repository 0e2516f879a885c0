import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.twosay";
const ICON_BACKGROUND_COLOR = "#35182F";

/** `rootDirectory` is the repository root, relative to the Expo project that uses the result. */
export function createExpoConfig(rootDirectory: string): ExpoConfig {
  const iconDirectory = `${rootDirectory}/assets/icons`;
  return {
    name: "Twosay",
    slug: "twosay",
    version: "1.0.0",
    scheme: "twosay",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${iconDirectory}/icon.png`,
    locales: {
      en: `${rootDirectory}/locales/en/native.json`,
      tr: `${rootDirectory}/locales/tr/native.json`,
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      // Google sign-in redirects to this scheme. On iOS, prebuild registers the bundle identifier itself.
      scheme: APPLICATION_ID,
      // A cloud backup would copy cached answers and coach messages off the device.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${iconDirectory}/adaptive-foreground.png`,
        monochromeImage: `${iconDirectory}/adaptive-monochrome.png`,
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
      blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    },
    plugins: [
      "@react-native-community/datetimepicker",
      "@sentry/react-native",
      "expo-apple-authentication",
      [
        "expo-image-picker",
        {
          photosPermission: "Twosay uses the photo you choose as your couple photo.",
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      ["expo-localization", { supportedLocales: ["en", "tr"] }],
      [
        "expo-notifications",
        { icon: `${iconDirectory}/notification.png`, color: "#BC2C5E", defaultChannel: "partner" },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        {
          image: `${iconDirectory}/splash.png`,
          imageWidth: 180,
          backgroundColor: ICON_BACKGROUND_COLOR,
        },
      ],
    ],
  };
}

export default createExpoConfig(".");
