import { useState, type ReactNode } from 'react';
import { WEEK_FROM_MONDAY } from '../../core/time/zones';
import { useWording } from '../../lib/wording';
import { Button, MultiChips, Sheet } from '../kit';

interface CopyDaySheetProps {
  from: number;
  onCopy: (days: number[]) => void;
  onClose: () => void;
}

export function CopyDaySheet({ from, onCopy, onClose }: CopyDaySheetProps): ReactNode {
  const { t, weekday } = useWording();
  const [chosen, setChosen] = useState<string[]>([]);
  const others = WEEK_FROM_MONDAY.filter((day) => day !== from);

  function copy(): void {
    onCopy(chosen.map(Number));
    onClose();
  }

  return (
    <Sheet
      title={t('diet.copyDay')}
      subtitle={weekday(from, 'long')}
      onClose={onClose}
      footer={<Button label={t('diet.copy')} disabled={!chosen.length} onPress={copy} />}
    >
      <MultiChips
        label={t('diet.copyTo')}
        hint={t('diet.copyHint')}
        options={others.map((day) => ({ value: `${day}`, label: weekday(day) }))}
        value={chosen}
        onChange={setChosen}
      />
    </Sheet>
  );
}
