import { createDeviceSpeaker } from './deviceSpeaker';
import type { Speaker } from './types';

/** The app's one speaker. */
export const speaker: Speaker = createDeviceSpeaker();
