import type { ReactNode } from 'react';
import { useRound } from './roundStore';
import { RoundSetup } from './RoundSetup';
import { RoundWalk } from './RoundWalk';

export function RoundScreen(): ReactNode {
  const round = useRound();
  return round ? <RoundWalk round={round} /> : <RoundSetup />;
}
