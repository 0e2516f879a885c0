import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidStyles } from "expo/config-plugins";

const APPLICATION_ID = "app.twosay";
const ICON_BACKGROUND_COLOR = "#35182F";
const PRIMARY_COLOR = "#BC2C5E";

// The plugin only uploads source maps, and fails a release build that has no credentials.
const SENTRY_PLUGINS = process.env.SENTRY_AUTH_TOKEN ? ["@sentry/react-native"] : [];

/** Android's date pickers and text selection handles are otherwise teal. */
function withAndroidAccentColor(config: ExpoConfig): ExpoConfig {
  return withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "colorAccent",
      value: "@color/colorPrimary",
    });
    return stylesConfig;
  });
}

/** `rootDirectory` is the repository root, relative to the Expo project that uses the result. */
export function createExpoConfig(rootDirectory: string): ExpoConfig {
  const iconDirectory = `${rootDirectory}/assets/icons`;
  return withAndroidAccentColor({
    name: "Twosay",
    slug: "twosay",
    version: "1.0.0",
    scheme: "twosay",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: PRIMARY_COLOR,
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
      // The navigation bar takes its style at launch, and the default theme is light.
      userInterfaceStyle: "light",
      adaptiveIcon: {
        foregroundImage: `${iconDirectory}/adaptive-foreground.png`,
        monochromeImage: `${iconDirectory}/adaptive-monochrome.png`,
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
      // The template and libraries declare these for features that the app does not use.
      blockedPermissions: [
        "android.permission.ACCESS_WIFI_STATE",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.USE_BIOMETRIC",
        "android.permission.USE_FINGERPRINT",
        "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
      ],
    },
    plugins: [
      "@react-native-community/datetimepicker",
      ...SENTRY_PLUGINS,
      "expo-apple-authentication",
      [
        "expo-image-picker",
        {
          photosPermission: "Twosay uses the photo you choose as your couple photo.",
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      // Without the system's scrim, the bar shows the theme's background.
      ["expo-navigation-bar", { enforceContrast: false }],
      ["expo-localization", { supportedLocales: ["en", "tr"] }],
      [
        "expo-notifications",
        {
          icon: `${iconDirectory}/notification.png`,
          color: PRIMARY_COLOR,
          defaultChannel: "partner",
        },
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
  });
}

export default createExpoConfig(".");
