import type { ReactNode } from 'react';
import type { Measurement } from '../../core/vitals/limits';
import { shownUnit } from '../../core/vitals/units';
import { formatReadingValue } from '../../core/vitals/wording';
import type { TypeSize } from '../../lib/theme/tokens';
import { useWording } from '../../lib/wording';
import { Text } from '../kit';

interface ReadingValueProps {
  reading: Measurement;
  size: TypeSize;
  muted?: boolean;
  struck?: boolean;
}

/** The number, with its unit small beside it. */
export function ReadingValue({ reading, size, muted, struck }: ReadingValueProps): ReactNode {
  const wording = useWording();
  return (
    <Text size={size} bold color={muted || struck ? 'muted' : 'ink'} className={struck ? 'line-through' : undefined}>
      {formatReadingValue(reading, wording)}
      {!reading.beyondRange && (
        <Text size={size === 'hero' ? 'body' : 'caption'} color="muted">
          {` ${shownUnit(reading.metric, wording.facility)}`}
        </Text>
      )}
    </Text>
  );
}
