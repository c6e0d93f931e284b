import { useMemo } from 'react';
import { layOut, type LineBox, type LineLayout } from '@/lib/expression/layout';
import { derive } from '@/state/derive';
import type { LineEditor } from '@/state/lineEditor';
import type { Readable } from '@/state/record';

/** An editor's line as it is drawn in a box. It is a store, so that each part redraws only for its own changes. */
export function useLineLayout(
  editor: LineEditor,
  { width, size, leastSize, wraps }: LineBox,
): Readable<LineLayout> {
  return useMemo(
    () =>
      derive(editor.record, (line) =>
        layOut(line, editor.notation.getState(), { width, size, leastSize, wraps }),
      ),
    [editor, width, size, leastSize, wraps],
  );
}
