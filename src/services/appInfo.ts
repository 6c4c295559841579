import Constants from 'expo-constants';
import { z } from 'zod';

import type { AppInfo } from './Services';

const appConfigSchema = z.object({ version: z.string(), extra: z.object({ feedbackAddress: z.string() }) });

/** Reads the values of `app.config.ts`. */
export function readAppInfo(): AppInfo {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig);
  return { version, feedbackAddress: extra.feedbackAddress };
}

/** NWS asks for the app's name and a way to contact its owner. */
export function formatUserAgent({ version, feedbackAddress }: AppInfo): string {
  return `Skeg/${version} (${feedbackAddress})`;
}
