import path from 'node:path';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Child process options with which Expo contacts no outside host and opens no window. */
export const OFFLINE_EXPO_OPTIONS = {
  cwd: path.join(__dirname, '..'),
  env: {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_WEB_SETUP: '0',
  },
};
