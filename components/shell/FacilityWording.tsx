import { useMemo, type ReactNode } from 'react';
import { wordingFor } from '../../core/languages/wording';
import { useFacility } from '../../lib/session';
import { useWording, WordingContext } from '../../lib/wording';

/** Puts times and units beneath it into the facility's conventions. */
export function FacilityWording({ children }: { children: ReactNode }): ReactNode {
  const { language } = useWording();
  const { timeZone, glucoseUnit, weightUnit } = useFacility();
  const wording = useMemo(
    () => wordingFor(language, { timeZone, glucoseUnit, weightUnit }),
    [language, timeZone, glucoseUnit, weightUnit],
  );
  return <WordingContext value={wording}>{children}</WordingContext>;
}
