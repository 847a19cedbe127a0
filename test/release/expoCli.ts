import execa from 'execa';

export const BUILD_TIMEOUT_MS = 20 * 60_000;

/** Runs the Expo CLI with the settings of a release build. */
export async function runExpo(expoArguments: string[]): Promise<void> {
  await execa('expo', expoArguments, {
    preferLocal: true,
    env: {
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://banksia.example.org',
      GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
      GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
    },
  });
}
