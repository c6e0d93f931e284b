import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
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

function changeRate(position: number): void {
  // A native slider reports its steps as floats, such as 1.2000000476837158.
  const rate = clamp(Number(position.toFixed(1)), RATE.least, RATE.most);
  if (rate === voice.getState().rate) return;
  changeVoice({ rate });
  giveHaptic('touch');
}

export function ReadoutSection(): ReactNode {
  const { words } = useTheme();
  const setting = useStore(voice);
  const trouble = useStore(voiceStatus, (status) => status.language === setting.language && status.trouble);
  useEffect(() => void checkVoice(), [setting.language]);
  return (
    <Section title={words.tools.voiceReadout}>
      <SwitchRow
        first
        testID="setting-voice-keys"
        icon="keypad-outline"
        title={words.voice.keys}
        detail={words.voice.keysDetail}
        on={setting.onKeys}
        onChange={(onKeys) => changeVoice({ onKeys })}
      />
      <SwitchRow
        testID="setting-voice-results"
        icon="volume-high-outline"
        title={words.voice.results}
        detail={words.voice.resultsDetail}
        on={setting.onResults}
        onChange={(onResults) => changeVoice({ onResults })}
      />
      <Block>
        <Body $size={13} $tone="muted">
          {words.voice.howToCheck}
        </Body>
        {Platform.OS === 'ios' && (
          <Body $size={13} $tone="muted">
            {words.voice.silentSwitch}
          </Body>
        )}
      </Block>
      <SettingRow icon="chatbubble-outline" title={words.voice.mode}>
        <Choices
          label={words.voice.modeChoice}
          testID="setting-mode"
          values={MODES}
          chosen={setting.mode}
          nameOf={(mode) => words.voice.modes[mode]}
          onChoose={(mode) => changeVoice({ mode })}
        />
      </SettingRow>
      <SettingRow icon="language-outline" title={words.voice.language}>
        <Choices
          label={words.voice.languageChoice}
          testID="setting-language"
          values={LANGUAGE_CODES}
          chosen={setting.language}
          nameOf={(code) =>
            words.voice.languageChip(LANGUAGES[code].label, LANGUAGES[code].names[words.code])
          }
          onChoose={(language) => changeVoice({ language })}
        />
        {trouble && (
          <Body testID="setting-voice-missing" $size={13} $tone="warning">
            {troubleText(trouble, setting.language, words)}
          </Body>
        )}
      </SettingRow>
      <SettingRow icon="speedometer-outline" title={words.voice.speedAt(setting.rate.toFixed(1))}>
        <RateSlider rate={setting.rate} onChange={changeRate} />
      </SettingRow>
      <ActionRow
        testID="setting-voice-sample"
        icon="play"
        title={words.voice.sample(valueText(SAMPLE))}
        detail={sampleWords(styleOf(setting))}
        onPress={saySample}
      />
    </Section>
  );
}
