import {
  memo,
  startTransition,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { TOAST_ROOM } from '../styles/theme';
import type { LongListProps } from './LongList';
import useBelowFold from './useBelowFold';

type Item = { key: string };
type RowProps = { item: Item; renderItem: LongListProps<Item>['renderItem'] };

/** The rows from `from` up to `to`, counted from the list's end, so that a new first row moves no other. */
type StretchProps = Pick<LongListProps<Item>, 'items' | 'renderItem'> & {
  from: number;
  to: number;
  span: number;
};

const BRANCHES = 4;
const GUESSED_ROW_HEIGHT = 64;
const DRAWN_BEYOND_VIEW = '600px';

const COLUMN = {
  display: 'flex',
  flexDirection: 'column',
  flexShrink: 0,
} as const;
const SCROLLER = {
  flex: '1 1 0',
  overflow: 'hidden auto',
  paddingBottom: TOAST_ROOM,
} as const;

const Row = memo(({ item, renderItem }: RowProps) => renderItem(item));

/** Far from the view it is an empty box. Near it, it is its rows, or a few shorter stretches. */
function Stretch({
  items,
  renderItem,
  from,
  to,
  span,
}: StretchProps): ReactNode {
  const box = useRef<HTMLDivElement>(null);
  const [guessedHeight] = useState((to - from) * GUESSED_ROW_HEIGHT);
  const [emptyHeight, setEmptyHeight] = useState(
    to === items.length ? undefined : guessedHeight,
  );

  useEffect(() => {
    let shown = false;
    const follow = ({
      isIntersecting,
      target,
      boundingClientRect: { height },
    }: IntersectionObserverEntry): void => {
      shown ||= isIntersecting;
      // It has no height while another screen covers it, and stays as it was for the way back.
      const stays = (height === 0 && shown) || target.matches(':focus-within');
      if (isIntersecting) startTransition(() => setEmptyHeight(undefined));
      else if (!stays)
        startTransition(() =>
          setEmptyHeight(known => height || known || guessedHeight),
        );
    };
    const observer = new IntersectionObserver(
      changes => changes.forEach(follow),
      {
        root: box.current?.closest('[data-testid="log"]'),
        rootMargin: DRAWN_BEYOND_VIEW,
      },
    );
    if (box.current) observer.observe(box.current);
    return () => observer.disconnect();
  }, [guessedHeight]);

  const step = span / BRANCHES;
  const partAt = (start: number): ReactNode => {
    const item = items.at(-1 - start);
    if (step === 1)
      return item && <Row key={item.key} item={item} renderItem={renderItem} />;
    return (
      <Stretch
        key={start}
        {...{ items, renderItem }}
        from={start}
        to={Math.min(to, start + step)}
        span={step}
      />
    );
  };
  const parts = emptyHeight === undefined ? Math.ceil((to - from) / step) : 0;
  return (
    <div ref={box} style={{ ...COLUMN, height: emptyHeight }}>
      {Array.from({ length: parts }, (_, index) =>
        partAt(from + (parts - 1 - index) * step),
      )}
    </div>
  );
}

/** Enough for an entry on every day of 700 years. */
const WIDEST_SPAN = BRANCHES ** 9;

/**
 * In a browser FlashList 2.0 drops several times as many frames, and its recycled rows stand out of
 * order in the page, so Tab jumps back and then leaves the list.
 * Here the browser itself reports what nears the view.
 */
export default function LongList({
  items,
  renderItem,
  header,
}: LongListProps<Item>): ReactNode {
  const belowFold = useBelowFold();
  return (
    <div data-testid="log" style={SCROLLER}>
      <div style={COLUMN}>{header}</div>
      {belowFold && (
        <Stretch
          {...{ items, renderItem }}
          from={0}
          to={items.length}
          span={WIDEST_SPAN}
        />
      )}
    </div>
  );
}
