import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Tool } from '@/components/frame/Tool';
import type { LineEditor } from '@/state/lineEditor';
import { toggleReadout } from '@/state/readout';
import { reading } from '@/state/speech';
import { isReadoutOn, voice } from '@/state/voice';

export function ReadTool({ tab, editor }: { tab: string; editor: LineEditor }): ReactNode {
  const { tools } = useTheme().words;
  const testID = `${tab}-speak`;
  return useStore(reading, ({ isOn }) => isOn) ? (
    <Tool
      isOn
      testID={testID}
      icon="stop-circle-outline"
      label={tools.stopReading}
      caption={tools.stop}
      onPress={editor.stopReading}
      // Without one, the long press that began the reading would end as a tap on Stop.
      longPress={{ label: tools.stopReading, run: editor.stopReading }}
    />
  ) : (
    <Tool
      testID={testID}
      icon="play-circle-outline"
      label={tools.readAloud}
      caption={tools.read}
      onPress={() => editor.read(false)}
      longPress={{ label: tools.otherMode, run: () => editor.read(true) }}
    />
  );
}

export function VoiceTool({ tab }: { tab: string }): ReactNode {
  const { tools } = useTheme().words;
  const isOn = useStore(voice, isReadoutOn);
  return (
    <Tool
      testID={`${tab}-readout-toggle`}
      role="switch"
      aria-checked={isOn}
      isOn={isOn}
      icon={isOn ? 'volume-high' : 'volume-mute-outline'}
      label={tools.voiceReadout}
      caption={tools.voice}
      onPress={toggleReadout}
    />
  );
}
