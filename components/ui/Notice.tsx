import type { ReactNode } from 'react';
import { Body, type Tone } from './text';
import { useAnnouncement } from './useAnnouncement';

/** A line about something that is wrong, beside the control that it concerns. */
export function Notice({ text, tone, testID }: { text: string; tone: Tone; testID?: string }): ReactNode {
  useAnnouncement(text);
  return (
    <Body testID={testID} role="alert" $size={13} $tone={tone}>
      {text}
    </Body>
  );
}
