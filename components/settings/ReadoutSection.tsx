import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { Choices } from '@/components/ui/Choices';
import { Body } from '@/components/ui/text';
import { clamp } from '@/lib/clamp';
import { valueText } from '@/lib/expression/figure';
import { LANGUAGE_CODES, LANGUAGES } from '@/lib/readout/languages';
import { MODES } from '@/lib/readout/style';
import { changeVoice, SAMPLE, sampleWords, saySample } from '@/state/readout';
import { giveHaptic } from '@/state/settings';
import { RATE, styleOf, voice } from '@/state/voice';
import { checkVoice, troubleText, voiceStatus } from '@/state/voiceCheck';
import { RateSlider } from './RateSlider';
import { ActionRow, Block, Section, SettingRow, SwitchRow } from './rows';

const MODE_NAMES = { fluent: 'Fluent', char: 'By character' };

function changeRate(position: number): void {
  // A native slider reports its steps as floats, such as 1.2000000476837158.
  const rate = clamp(Number(position.toFixed(1)), RATE.least, RATE.most);
  if (rate === voice.getState().rate) return;
  changeVoice({ rate });
  giveHaptic('touch');
}

export function ReadoutSection(): ReactNode {
  const setting = useStore(voice);
  const trouble = useStore(voiceStatus, (status) => status.language === setting.language && status.trouble);
  useEffect(() => void checkVoice(), [setting.language]);
  return (
    <Section title="Voice readout">
      <SwitchRow
        first
        testID="setting-voice-keys"
        icon="keypad-outline"
        title="Read keys"
        detail="Says each key as you press it"
        on={setting.onKeys}
        onChange={(onKeys) => changeVoice({ onKeys })}
      />
      <SwitchRow
        testID="setting-voice-results"
        icon="volume-high-outline"
        title="Read results"
        detail="Says the answer after ="
        on={setting.onResults}
        onChange={(onResults) => changeVoice({ onResults })}
      />
      <Block>
        <Body $size={13} $tone="muted">
          To check a sum, tap Read. At a wrong amount, press the left arrow and type the right one.
        </Body>
        {Platform.OS === 'ios' && (
          <Body $size={13} $tone="muted">
            If you hear nothing, check the volume and the silent switch.
          </Body>
        )}
      </Block>
      <SettingRow icon="chatbubble-outline" title="Mode">
        <Choices
          label="Readout mode"
          testID="setting-mode"
          values={MODES}
          chosen={setting.mode}
          nameOf={(mode) => MODE_NAMES[mode]}
          onChoose={(mode) => changeVoice({ mode })}
        />
      </SettingRow>
      <SettingRow icon="language-outline" title="Language">
        <Choices
          label="Readout language"
          testID="setting-language"
          values={LANGUAGE_CODES}
          chosen={setting.language}
          nameOf={(code) => LANGUAGES[code].label}
          onChoose={(language) => changeVoice({ language })}
        />
        {trouble && (
          <Body testID="setting-voice-missing" $size={13} $tone="warning">
            {troubleText(trouble, setting.language)}
          </Body>
        )}
      </SettingRow>
      <SettingRow icon="speedometer-outline" title={`Speed ${setting.rate.toFixed(1)}×`}>
        <RateSlider rate={setting.rate} onChange={changeRate} />
      </SettingRow>
      <ActionRow
        testID="setting-voice-sample"
        icon="play"
        title={`Hear ${valueText(SAMPLE)}`}
        detail={sampleWords(styleOf(setting))}
        onPress={saySample}
      />
    </Section>
  );
}
