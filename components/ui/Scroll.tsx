import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { createStore } from 'zustand';
import { clamp } from '@/lib/clamp';
import type { Edge } from './Fade';
import { Fades, ScrollBar, type Lengths } from './ScrollSigns';

export interface Scroller {
  /** Keeps a place in view, with `margin` on each side. `progress` runs from 0 to 1 along the content. */
  reveal(progress: number, margin?: number): void;
  toStart(): void;
}

interface Props extends Omit<ScrollViewProps, 'horizontal'> {
  ref?: Ref<Scroller>;
  /** Makes it scroll sideways, and gives the colour that each side fades into. */
  sideways?: Record<Edge, string>;
  /** A colour that reads on its ground. */
  ink?: string;
}

/** A scroll view that shows wherever it cuts its content. `style` and `onLayout` are its box's. */
export function Scroll({ ref, sideways, ink, style, onLayout, ...rest }: Props): ReactNode {
  const { muted } = useTheme().colours;
  const scrollView = useRef<ScrollView>(null);
  const [lengths] = useState((): Lengths => createStore(() => ({ view: 0, content: 0, offset: 0 })));
  const target = useRef<{ progress: number; margin: number }>(null);
  const axis = sideways ? 'x' : 'y';

  function scrolled(reported: number): void {
    const { view, content, offset } = lengths.getState();
    // iOS bounces past both ends, where nothing is cut.
    const within = clamp(reported, 0, content - view);
    if (within !== offset) lengths.setState({ offset: within });
  }

  function follow(): void {
    const { view, content, offset } = lengths.getState();
    if (view === 0) return;
    let wanted = offset;
    if (target.current) {
      const place = target.current.progress * content;
      const margin = Math.min(target.current.margin, view / 2);
      wanted = clamp(offset, place + margin - view, place - margin);
    }
    wanted = clamp(wanted, 0, content - view);
    // Android leaves a horizontal view scrolled past content that has shrunk.
    if (wanted !== offset || (target.current && content > view))
      scrollView.current?.scrollTo({ [axis]: wanted, animated: false });
    scrolled(wanted);
  }

  function followSoon(): void {
    const { view, content } = lengths.getState();
    if (target.current && content > view) requestAnimationFrame(follow);
  }

  function resized(part: 'view' | 'content', width: number, height: number): void {
    // A hidden tab measures 0.
    if (width === 0) return;
    lengths.setState({ [part]: sideways ? width : height });
    follow();
    // Android may scroll before it has mounted the new size.
    followSoon();
  }

  useImperativeHandle(ref, () => ({
    reveal(progress, margin = 0) {
      target.current = { progress, margin };
      followSoon();
    },
    toStart() {
      if (lengths.getState().offset > 0) scrollView.current?.scrollTo({ [axis]: 0, animated: false });
    },
  }));

  return (
    <View
      style={style}
      onLayout={(event) => {
        resized('view', event.nativeEvent.layout.width, event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
    >
      <ScrollView
        ref={scrollView}
        horizontal={sideways !== undefined}
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => scrolled(nativeEvent.contentOffset[axis])}
        onContentSizeChange={(width, height) => resized('content', width, height)}
        {...rest}
      />
      {sideways ? (
        <Fades lengths={lengths} grounds={sideways} ink={ink ?? muted} />
      ) : (
        <ScrollBar lengths={lengths} ink={ink ?? muted} />
      )}
    </View>
  );
}

/** A `Scroll` that takes what height there is. */
export function PageScroll({ style, ...rest }: Props): ReactNode {
  return <Scroll style={[{ flexGrow: 1, flexShrink: 1 }, style]} {...rest} />;
}
