import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { Menu, type MenuItem } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import type { Words } from '@/constants/words/en';
import type { LineEditor } from '@/state/lineEditor';

/** What both the header and the expression's menu offer. Each test ID starts with `place`. */
export const editActions = (
  place: string,
  editor: LineEditor,
  { tools }: Words,
): Record<'paste' | 'copy' | 'undo', MenuItem> => ({
  paste: {
    testID: `${place}-paste`,
    label: tools.paste,
    icon: 'clipboard-outline',
    edits: true,
    onPress: editor.pasteClipboard,
  },
  copy: { testID: `${place}-copy`, label: tools.copyResult, icon: 'copy-outline', onPress: editor.copy },
  undo: {
    testID: `${place}-undo`,
    label: tools.undo,
    icon: 'arrow-undo-outline',
    edits: true,
    onPress: editor.undo,
  },
});

export function EditMenu({ editor, onClose }: { editor: LineEditor; onClose(): void }): ReactNode {
  const { words } = useTheme();
  return (
    <Sheet title={words.display.expression} onClose={onClose}>
      <Menu items={Object.values(editActions('edit', editor, words))} onClose={onClose} />
    </Sheet>
  );
}
