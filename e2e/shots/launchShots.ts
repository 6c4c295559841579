import type { Shot } from './Shot';

export const LAUNCH_SHOTS: Shot[] = [];
