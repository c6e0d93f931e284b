import type { ReactNode } from 'react';
import { Menu } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import type { LineEditor } from '@/state/lineEditor';

export const EDIT_ACTIONS = {
  paste: { label: 'Paste', icon: 'clipboard-outline', edits: true },
  copy: { label: 'Copy result', icon: 'copy-outline' },
  undo: { label: 'Undo', icon: 'arrow-undo-outline', edits: true },
} as const;

export function EditMenu({ editor, onClose }: { editor: LineEditor; onClose(): void }): ReactNode {
  return (
    <Sheet title="Expression" onClose={onClose}>
      <Menu
        items={[
          { testID: 'edit-paste', ...EDIT_ACTIONS.paste, run: editor.pasteClipboard },
          { testID: 'edit-copy', ...EDIT_ACTIONS.copy, run: editor.copy },
          { testID: 'edit-undo', ...EDIT_ACTIONS.undo, run: editor.undo },
        ]}
        onClose={onClose}
      />
    </Sheet>
  );
}
