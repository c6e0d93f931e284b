import { useMemo, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Label } from '@/components/ui/text';
import { useExtent } from '@/components/ui/useExtent';
import type { KeypadTab } from '@/constants/tabs';
import { SPACE } from '@/constants/tokens';
import { layOut } from '@/lib/expression/layout';
import type { Line } from '@/lib/expression/line';
import { memoizeLast } from '@/lib/memoize';
import { fitDisplay, mostRows, rowHeightAt } from '@/lib/theme/displayFit';
import { emsThatFit, emWidth } from '@/lib/theme/textWidth';
import type { LineEditor } from '@/state/lineEditor';
import { DisplayCard, Outline } from './DisplayCard';
import { ExpressionLine, INSET } from './ExpressionLine';
import { percentText } from './percentText';
import { useFailureCue } from './useFailureCue';

const MOST_NOTE_ROWS = 2;

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  suffix: { marginLeft: -SPACE.sm, marginRight: INSET },
  note: { marginHorizontal: INSET, textAlign: 'right' },
  answer: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginHorizontal: INSET },
});

/** A unit's name after a number. */
export const Suffix = styled(Label).attrs(({ theme }) => ({
  $size: 13,
  $colour: theme.colours.display.text,
}))`
  flex-shrink: 0;
`;

interface Props {
  tab: KeypadTab;
  editor: LineEditor;
  testID?: string;
  /** A row of controls above the expression. */
  controls?: ReactNode;
  /** A label after the expression. */
  suffix?: string;
  /** In place of the note on a percentage. */
  note?: string;
  /** The answer, at the font size that there is room for. */
  children?(font: number): ReactNode;
}

/** Shares out the card's height, and so renders again only when its rows change. */
function Contents({ tab, editor, suffix, note: ownNote, children }: Props): ReactNode {
  const { colours, sizes, words } = useTheme();
  const [width, onLayout] = useExtent('width', sizes.content);
  const measures = sizes.displays[tab];
  const wraps = mostRows(measures) > 1;
  const layoutOf = useMemo(() => {
    const box = { width: width - 2 * INSET, size: measures.font, leastSize: measures.leastFont, wraps };
    return memoizeLast((line: Line) => layOut(line, editor.notation(), box));
  }, [editor, width, measures, wraps]);

  const noteEms = emsThatFit(sizes.content - 2 * INSET, sizes.note);
  const note = useStore(editor.record, ({ input }) => ownNote ?? percentText(input, noteEms, words));
  const noteRows = Math.min(Math.ceil(emWidth(note) / noteEms), MOST_NOTE_ROWS);
  const noteHeight = noteRows * rowHeightAt(sizes.note);
  const rows = useStore(editor.record, (line) => (wraps ? layoutOf(line).runs.length : 1));
  const fit = fitDisplay(measures, rows, noteHeight);

  return (
    <>
      <View style={[styles.line, { height: fit.line, marginTop: fit.spare }]}>
        <ExpressionLine
          tab={tab}
          editor={editor}
          layoutOf={layoutOf}
          wraps={wraps}
          mostRows={mostRows(measures, noteHeight)}
          onLayout={onLayout}
        />
        {suffix !== undefined && <Suffix style={styles.suffix}>{suffix}</Suffix>}
      </View>
      {note !== '' && (
        <Label
          testID={`${tab}-note`}
          allowFontScaling={false}
          numberOfLines={noteRows}
          $size={sizes.note}
          $colour={colours.display.text}
          style={[styles.note, { height: noteHeight }]}
        >
          {note}
        </Label>
      )}
      {children && <View style={[styles.answer, { height: fit.answerRow }]}>{children(fit.answer)}</View>}
    </>
  );
}

/** The card with a tab's expression and answer. It shakes when `=` fails. */
export function Display({ testID, controls, ...contents }: Props): ReactNode {
  const { tab, editor } = contents;
  const { colours, sizes } = useTheme();
  const { shift, outlined } = useFailureCue(editor.failures);
  return (
    <Animated.View testID={`${tab}-display`} style={{ transform: [{ translateX: shift }] }}>
      <DisplayCard testID={testID} style={{ paddingVertical: sizes.displays[tab].padding }}>
        {controls}
        <Contents {...contents} />
      </DisplayCard>
      {outlined && <Outline testID="failure-cue" $width={4} $colour={colours.danger} />}
    </Animated.View>
  );
}
