import { useEffect, useState } from 'react';
import { SECOND } from '../../core/time/instants';

/** True once the condition has held for a moment, so that an entry that is sent at once moves nothing on screen. */
export function useLasting(condition: boolean, ms: number = 1.5 * SECOND): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setLasted(true), ms);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition, ms]);
  return condition && lasted;
}
