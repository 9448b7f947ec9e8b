import { useRef, type ReactNode, type Touch, type TouchEvent } from 'react';
import { View } from 'react-native';
import { useVisited, type PagerProps } from './pages';

const MIN_SWIPE = 80;

export function Pager<Page extends string>({ pages, value, onChange, renderPage }: PagerProps<Page>): ReactNode {
  const visited = useVisited(value);
  const start = useRef<Touch>(undefined);

  function begin({ currentTarget, target, touches }: TouchEvent): void {
    // React also bubbles touches here from a page's sheet, which is drawn elsewhere.
    start.current = currentTarget.contains(target as Node) ? touches[0] : undefined;
  }

  function finish({ changedTouches }: TouchEvent): void {
    const end = changedTouches[0];
    if (!start.current || !end) return;
    const across = start.current.clientX - end.clientX;
    const down = start.current.clientY - end.clientY;
    const next = pages[pages.indexOf(value) + Math.sign(across)];
    if (next && Math.abs(across) > Math.max(MIN_SWIPE, 2 * Math.abs(down))) onChange(next);
  }

  return (
    <div className="flex min-h-0 flex-1 flex-col" onTouchStart={begin} onTouchEnd={finish}>
      {visited.map((page) => (
        <View key={page} role="tabpanel" className={page === value ? 'flex-1' : 'hidden'}>
          {renderPage(page)}
        </View>
      ))}
    </div>
  );
}
