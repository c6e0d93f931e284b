import { useEffect } from 'react';
import { Platform } from 'react-native';
import { announce } from '@/device/screenReader';
import { currentWords } from '@/state/words';

/** Tells a phone's screen reader of a message when it appears. On the web, its element's role does that. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    if (text && Platform.OS !== 'web') announce(() => text, currentWords().tag);
  }, [text]);
}
