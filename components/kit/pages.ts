import { useState, type ReactNode } from 'react';

export interface PagerProps<Page extends string> {
  pages: readonly Page[];
  value: Page;
  onChange: (page: Page) => void;
  renderPage: (page: Page) => ReactNode;
}

/** A page is drawn when it is first shown, and then kept, so that it holds its place. */
export function useVisited<Page extends string>(current: Page): Page[] {
  const [visited, setVisited] = useState([current]);
  if (!visited.includes(current)) setVisited([...visited, current]);
  return visited;
}
