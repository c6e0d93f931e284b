import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { UtteranceOptions } from './types';

/** On iOS a rate of 2 is the engine's maximum, far above double speed. */
const engineRate = (rate: number): number => (Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) / 4 : rate);

/** Adds a text to the engine's queue. */
export function utter(text: string, options: UtteranceOptions): void {
  // In the app's own audio session, iOS stops the user's music. In the system's, it only lowers it.
  Speech.speak(text, { ...options, rate: engineRate(options.rate), useApplicationAudioSession: false });
}
