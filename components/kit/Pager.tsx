import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useVisited, type PagerProps } from './pages';

export function Pager<Page extends string>({ pages, value, onChange, renderPage }: PagerProps<Page>): ReactNode {
  const pager = useRef<PagerView>(null);
  const index = pages.indexOf(value);
  const [initialPage] = useState(index);
  const visited = useVisited(value);
  useEffect(() => pager.current?.setPageWithoutAnimation(index), [index]);

  return (
    <PagerView
      ref={pager}
      initialPage={initialPage}
      onPageSelected={({ nativeEvent }) => onChange(pages[nativeEvent.position] ?? value)}
      style={{ flex: 1 }}
    >
      {pages.map((page) => (
        <View key={page} collapsable={false} aria-hidden={page !== value}>
          {visited.includes(page) && renderPage(page)}
        </View>
      ))}
    </PagerView>
  );
}
