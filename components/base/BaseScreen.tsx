import { memo, useEffect, type ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Display } from '@/components/display/Display';
import { KeypadScreen } from '@/components/keypad/KeypadScreen';
import { BASE_KEYS } from '@/components/keypad/layouts';
import { Choices } from '@/components/ui/Choices';
import { announce } from '@/device/screenReader';
import { RADIX_NAME, RADIXES } from '@/lib/expression/notation';
import { base, baseEditor, chooseBase, noteOn } from '@/state/base';
import { BaseRows } from './BaseRows';

function BaseChoice(): ReactNode {
  return (
    <Choices
      label={useTheme().words.base.inputBase}
      testID="base-select"
      values={RADIXES}
      chosen={useStore(base, (state) => state.base)}
      nameOf={(radix) => RADIX_NAME[radix]}
      onChoose={chooseBase}
    />
  );
}

/** Base has no `=` to tell of an error, so a screen reader hears each note as it appears. */
function Input(): ReactNode {
  const { words } = useTheme();
  const note = useStore(base, (state) => noteOn(state, words));
  useEffect(() => {
    if (note) announce(() => note, words.tag);
  }, [note, words]);
  return <Display tab="base" editor={baseEditor} note={note} />;
}

export const BaseScreen = memo(function BaseScreen(): ReactNode {
  return (
    <KeypadScreen tab="base" editor={baseEditor} layout={BASE_KEYS} mayScroll>
      <BaseChoice />
      <Input />
      <BaseRows />
    </KeypadScreen>
  );
});
