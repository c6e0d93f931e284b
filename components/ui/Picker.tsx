import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { search, type Option } from '@/lib/search';
import { PageScroll } from './Scroll';
import { Field } from './Field';
import { Icon } from './Icon';
import { Card, Fill } from './layout';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Body, Label } from './text';

const FIRST_ROWS = 4;

interface Props<T> {
  title: string;
  options: readonly Option<T>[];
  chosen: T;
  onChoose(id: T): void;
  onClose(): void;
}

/** A sheet with a searchable list. */
export function Picker<T extends string>({ title, options, chosen, onChoose, onClose }: Props<T>): ReactNode {
  const { colours, words } = useTheme();
  const [query, setQuery] = useState('');
  const found = search(options, query);
  // The sheet starts to slide in with its top rows. The rest are drawn on the way.
  const drawn = useDeferredValue(Infinity, FIRST_ROWS);

  function choose(id: T): void {
    onChoose(id);
    onClose();
  }

  return (
    <Sheet tall title={title} onClose={onClose}>
      <Field
        testID="picker-search"
        aria-label={words.picker.search}
        placeholder={words.picker.search}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={setQuery}
        onSubmitEditing={() => found.length === 1 && found[0] && choose(found[0].id)}
      />
      <PageScroll keyboardShouldPersistTaps="handled">
        {found.length === 0 ? (
          <Body $tone="muted">{words.picker.noMatch}</Body>
        ) : (
          <Card role="radiogroup" aria-label={title}>
            {found.slice(0, drawn).map(({ id, label, name, flag }, index) => (
              <ListRow
                key={id}
                testID={`picker-option-${id}`}
                role="radio"
                aria-checked={id === chosen}
                $first={index === 0}
                $chosen={id === chosen}
                onPress={() => choose(id)}
              >
                {flag && (
                  <Label $size={22} aria-hidden>
                    {flag}
                  </Label>
                )}
                <Fill>
                  <Body $bold>{label}</Body>
                  {name !== label && (
                    <Body $size={13} $tone="muted">
                      {name}
                    </Body>
                  )}
                </Fill>
                {id === chosen && <Icon name="checkmark-circle" colour={colours.accentText} />}
              </ListRow>
            ))}
          </Card>
        )}
      </PageScroll>
    </Sheet>
  );
}
