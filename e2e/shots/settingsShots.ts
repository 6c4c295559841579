import type { Shot } from './Shot';

export const SETTINGS_SHOTS: Shot[] = [];
