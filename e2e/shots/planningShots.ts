import type { Shot } from './Shot';

export const PLANNING_SHOTS: Shot[] = [];
