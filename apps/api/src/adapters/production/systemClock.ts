import type { Clock } from '../clock';

export const systemClock: Clock = { getCurrentTime: () => new Date() };
