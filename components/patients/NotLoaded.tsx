import type { ReactNode } from 'react';
import { Refusal } from '../../core/api/refusal';
import type { LoadStatus } from '../../lib/cache';
import { Loaded } from '../kit';

/** Stands where data would be, while it loads or after it failed to. */
export function NotLoaded({ status, retry }: { status: LoadStatus; retry: () => void }): ReactNode {
  const error = status === 'failed' ? new Refusal('unreachable') : undefined;
  return <Loaded query={{ data: undefined, error, refetch: retry }}>{() => null}</Loaded>;
}
