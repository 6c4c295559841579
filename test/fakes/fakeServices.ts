import { createNwsClient } from '@/api/nwsClient';
import { createNwsTransport } from '@/api/nwsTransport';
import type { Coordinates } from '@/domain/geo';
import type { ThemePreference } from '@/domain/preferences';
import type {
  BackgroundTaskService,
  DeviceService,
  LocationService,
  MailDraft,
  MailService,
  Services,
} from '@/services/Services';

import { FakeNotifications } from './FakeNotifications';
import { FakeStorage } from './FakeStorage';
import { FakeZipResolver, PLACES } from './FakeZipResolver';
import { createAxiosAdapter } from './nws/axiosAdapter';
import { FakeNws } from './nws/FakeNws';

class FakeLocation implements LocationService {
  isPermitted = true;
  /** `null` never answers, like a phone with no signal. */
  position: Coordinates | null = { lat: PLACES.annapolis.lat, lon: PLACES.annapolis.lon };

  hasPermission = async () => this.isPermitted;
  requestPermission = async () => this.isPermitted;
  getPosition = () => new Promise<Coordinates>((resolve) => this.position && resolve(this.position));
}

class FakeBackgroundTask implements BackgroundTaskService {
  isRegistered = false;

  setRegistered = async (isRegistered: boolean) => void (this.isRegistered = isRegistered);
}

class FakeMail implements MailService {
  isAvailable = false;
  drafts: MailDraft[] = [];

  async compose(draft: MailDraft) {
    if (this.isAvailable) this.drafts.push(draft);
    return this.isAvailable;
  }
}

class FakeDevice implements DeviceService {
  theme: ThemePreference | null = null;
  isKeptAwake = false;
  warningHapticCount = 0;
  selectionHapticCount = 0;
  clipboardText: string | null = null;
  openedSettings: 'app' | 'exactAlarms' | null = null;
  isSplashScreenVisible = true;

  setColorScheme = (theme: ThemePreference) => void (this.theme = theme);
  setKeepAwake = (isKeptAwake: boolean) => void (this.isKeptAwake = isKeptAwake);
  playWarningHaptic = () => void this.warningHapticCount++;
  playSelectionHaptic = () => void this.selectionHapticCount++;
  copyText = async (text: string): Promise<void> => void (this.clipboardText = text);
  openSystemSettings = () => void (this.openedSettings = 'app');
  openExactAlarmSettings = () => void (this.openedSettings = 'exactAlarms');
  hideSplashScreen = () => void (this.isSplashScreenVisible = false);
}

export interface FakeServices extends Services {
  /** What the real `nwsClient` talks to. */
  nws: FakeNws;
  storage: FakeStorage;
  location: FakeLocation;
  notifications: FakeNotifications;
  backgroundTask: FakeBackgroundTask;
  mail: FakeMail;
  device: FakeDevice;
}

export function createFakeServices(): FakeServices {
  const nws = new FakeNws();
  return {
    nws,
    nwsClient: createNwsClient(
      createNwsTransport({ userAgent: 'Skeg/test', adapter: createAxiosAdapter(nws.handleRequest) }),
    ),
    zipResolver: new FakeZipResolver(),
    storage: new FakeStorage(),
    location: new FakeLocation(),
    notifications: new FakeNotifications(),
    backgroundTask: new FakeBackgroundTask(),
    mail: new FakeMail(),
    device: new FakeDevice(),
    appInfo: { version: '1.2.3', feedbackAddress: 'feedback@skeg.example' },
  };
}
