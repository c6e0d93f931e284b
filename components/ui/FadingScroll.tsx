import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { clamp } from '@/lib/clamp';
import { Fade, type Edge } from './Fade';

export interface Scroller {
  /** Keeps a place in view, with `margin` on each side. `progress` runs from 0 to 1 along the content. */
  reveal(progress: number, margin?: number): void;
  toStart(): void;
}

interface Props extends ScrollViewProps {
  ref?: Ref<Scroller>;
  /** The colour behind each edge, and one that reads on it. A card's by default. */
  groundAt?(edge: Edge): string;
  ink?: string;
  pointsAside?: boolean;
}

/** Less than this out of view is rounding. */
const SLIVER = 2;

/** A scroll view that fades wherever it cuts its content. `style` and `onLayout` are its box's. */
export function FadingScroll({
  ref,
  groundAt,
  ink,
  pointsAside,
  style,
  onLayout,
  horizontal,
  ...rest
}: Props): ReactNode {
  const { colours } = useTheme();
  const scrollView = useRef<ScrollView>(null);
  const lengths = useRef({ view: 0, content: 0, offset: 0 });
  const target = useRef<{ progress: number; margin: number }>(null);
  const [cutsStart, setCutsStart] = useState(false);
  const [cutsEnd, setCutsEnd] = useState(false);

  function scrolled(reported: number): void {
    const { view, content } = lengths.current;
    // iOS bounces past both ends, where nothing is cut.
    const offset = clamp(reported, 0, content - view);
    lengths.current.offset = offset;
    setCutsStart(offset > SLIVER);
    setCutsEnd(content - view - offset > SLIVER);
  }

  function follow(): void {
    const { view, content, offset } = lengths.current;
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
      scrollView.current?.scrollTo({ [horizontal ? 'x' : 'y']: wanted, animated: false });
    scrolled(wanted);
  }

  function followSoon(): void {
    if (target.current && lengths.current.content > lengths.current.view) requestAnimationFrame(follow);
  }

  function resized(part: 'view' | 'content', width: number, height: number): void {
    // A hidden tab measures 0.
    if (width === 0) return;
    lengths.current[part] = horizontal ? width : height;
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
      if (lengths.current.offset > 0) scrollView.current?.scrollTo({ x: 0, y: 0, animated: false });
    },
  }));

  const fade = (edge: Edge): ReactNode => (
    <Fade
      edge={edge}
      ground={groundAt?.(edge) ?? colours.card}
      ink={ink ?? colours.muted}
      pointsAside={pointsAside}
    />
  );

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
        horizontal={horizontal}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          scrolled(horizontal ? contentOffset.x : contentOffset.y)
        }
        onContentSizeChange={(width, height) => resized('content', width, height)}
        {...rest}
      />
      {cutsStart && fade(horizontal ? 'left' : 'top')}
      {cutsEnd && fade(horizontal ? 'right' : 'bottom')}
    </View>
  );
}

/** A `FadingScroll` on the page's own colour, which takes what height there is. */
export function PageScroll(props: ScrollViewProps): ReactNode {
  const { page } = useTheme().colours;
  return <FadingScroll style={{ flexGrow: 1, flexShrink: 1 }} groundAt={() => page} {...props} />;
}
