import type { ExpoConfig } from 'expo/config';

const ACCENT_COLOR = '#FFC61A';
const DARK_BACKGROUND_COLOR = '#0C0D10';
const LIGHT_BACKGROUND_COLOR = '#F5F5F2';
const DEFAULT_APP_ID = 'com.example.carspotting';
const LINK_PATH_PREFIXES = ['/spots/', '/users/'];

/** Libraries and the project template declare these. The app uses none of them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'CAMERA',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_MEDIA_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'WRITE_EXTERNAL_STORAGE',
];

/** Returns the host of `apiUrl` when it is an HTTPS URL, which app links and release builds need. */
function findHttpsHost(apiUrl: string | undefined): string | undefined {
  if (!apiUrl) return undefined;
  if (!/^https?:\/\/[^/\s]+\/?$/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl} is not an origin such as https://api.example.com`);
  }
  const { protocol, hostname } = new URL(apiUrl);
  return protocol === 'https:' ? hostname : undefined;
}

function qualifyPermission(name: string): string {
  return `android.permission.${name}`;
}

export default function buildAppConfig(): ExpoConfig {
  const { env } = process;
  // Expo CLI sets NODE_ENV=production whenever it creates a release bundle.
  const isRelease = env.NODE_ENV === 'production' || env.EAS_BUILD_PROFILE === 'production';
  const httpsHost = findHttpsHost(env.EXPO_PUBLIC_API_URL);
  if (isRelease && !httpsHost) {
    throw new Error(
      "A release build needs EXPO_PUBLIC_API_URL: the API's HTTPS origin, such as https://api.example.com",
    );
  }

  return {
    name: 'Car Spotting',
    slug: 'car-spotting-social',
    version: '1.0.0',
    scheme: 'carspotting',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    extra: { eas: { projectId: env.EAS_PROJECT_ID } },

    ios: {
      bundleIdentifier: env.IOS_BUNDLE_ID || DEFAULT_APP_ID,
      usesAppleSignIn: true,
      associatedDomains: httpsHost ? [`applinks:${httpsHost}`] : undefined,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isRelease },
        NSPhotoLibraryAddUsageDescription:
          'Photos that you take in the app are also saved to your library at full size.',
      },
    },

    // Android is always edge to edge, and only the template's debug manifest allows cleartext HTTP.
    android: {
      package: env.ANDROID_PACKAGE || DEFAULT_APP_ID,
      googleServicesFile: env.GOOGLE_SERVICES_JSON,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: ACCENT_COLOR,
      },
      permissions: ANDROID_PERMISSIONS.map(qualifyPermission),
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map(qualifyPermission),
      intentFilters: httpsHost
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host: httpsHost, pathPrefix })),
            },
          ]
        : undefined,
    },

    plugins: [
      '@maplibre/maplibre-react-native',
      'expo-apple-authentication',
      // An app that is built with Xcode 27 crashes at launch without scene support.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-dev-client', { addGeneratedScheme: !isRelease }],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Take photos of the cars that you spot.',
          photosPermission: 'Choose photos for your spots and your profile.',
          microphonePermission: false,
        },
      ],
      // The app is in English. A right-to-left layout would mirror the crop and plate boxes, but not their photo.
      ['expo-localization', { supportsRTL: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: 'Your location puts a spot on the map. You can remove it before you save.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: 'Your cards tilt and shine as you move your phone.',
        },
      ],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: ACCENT_COLOR, defaultChannel: 'default' },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 128,
          backgroundColor: LIGHT_BACKGROUND_COLOR,
          dark: { backgroundColor: DARK_BACKGROUND_COLOR },
        },
      ],
    ],
  };
}
