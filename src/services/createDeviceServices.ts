import AsyncStorage from '@react-native-async-storage/async-storage';

import { createNwsClient } from '@/api/nwsClient';
import { createNwsTransport } from '@/api/nwsTransport';
import { bundledZipResolver } from '@/zip/bundledZipResolver';

import { formatUserAgent, readAppInfo } from './appInfo';
import { expoBackgroundTask } from './expoBackgroundTask';
import { expoDevice } from './expoDevice';
import { expoLocation } from './expoLocation';
import { expoMail } from './expoMail';
import { createExpoNotifications } from './expoNotifications';
import type { Services } from './Services';

export function createDeviceServices(): Services {
  const appInfo = readAppInfo();
  return {
    nwsClient: createNwsClient(createNwsTransport({ userAgent: formatUserAgent(appInfo) })),
    zipResolver: bundledZipResolver,
    storage: AsyncStorage,
    location: expoLocation,
    notifications: createExpoNotifications(),
    backgroundTask: expoBackgroundTask,
    mail: expoMail,
    device: expoDevice,
    appInfo,
  };
}
