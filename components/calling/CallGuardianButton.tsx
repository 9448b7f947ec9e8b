import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Patient } from '../../core/patients/schema';
import { dial } from '../../lib/dialer';
import { describeError } from '../../lib/problems';
import { useWording } from '../../lib/wording';
import { Button, IconButton, showMessage, Text } from '../kit';
import { phoneInWords } from './phoneText';

interface CallGuardianButtonProps {
  patient: Pick<Patient, 'guardianName' | 'guardianPhone'>;
  /** A round button, for a header. */
  compact?: boolean;
}

export function CallGuardianButton({ patient, compact }: CallGuardianButtonProps): ReactNode {
  const { t } = useWording();
  const { guardianName, guardianPhone } = patient;
  const number = guardianPhone && phoneInWords(guardianPhone);
  const contact = [guardianName, number].filter(Boolean).join(' · ');

  async function call(): Promise<void> {
    try {
      if (guardianPhone) await dial(guardianPhone);
      // A browser cannot tell whether anything will dial, so the number is shown too.
      showMessage(t('settings.calling.calling', { contact }));
    } catch (error) {
      showMessage(`${describeError(error, t)}\n${contact}`, { failed: true });
    }
  }

  const button = { icon: 'call', label: t('settings.calling.call'), disabled: !number, onPress: call } as const;
  const caption = compact
    ? !number && t('settings.calling.noNumberShort')
    : number
      ? contact
      : t('settings.calling.noNumber');
  return (
    <View className={compact ? 'flex-row-reverse items-center gap-2' : 'gap-1'}>
      {compact ? <IconButton compact variant="soft" {...button} /> : <Button variant="secondary" {...button} />}
      {caption && (
        <Text size="caption" color="muted" className={compact ? 'max-w-20 text-right' : 'text-center'}>
          {caption}
        </Text>
      )}
    </View>
  );
}
