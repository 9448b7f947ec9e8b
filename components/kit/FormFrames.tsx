import type { ReactNode } from 'react';
import { z } from 'zod';
import { accept } from '../../core/api/refusal';
import { note, noteOrBlank } from '../../core/api/fields';
import { useWording } from '../../lib/wording';
import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { useLeaveGuard } from './guards';
import { Screen, type ScreenProps } from './Screen';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';
import { useForm, type FormStatus } from './useForm';

interface Submission {
  form: FormStatus;
  /** "Save" unless given. */
  submitLabel?: string;
  submitVariant?: ButtonProps['variant'];
  submitDisabled?: boolean;
}

/** A form's foot: the error that belongs to no field, and the main button. */
export function SubmitButton({ form, submitLabel, submitVariant, submitDisabled }: Submission): ReactNode {
  const { t } = useWording();
  return (
    <>
      {form.error ? <Banner tone="danger" message={form.error} /> : null}
      <Button
        label={submitLabel ?? t('common.save')}
        variant={submitVariant}
        disabled={submitDisabled}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}

const footOf = (frame: Submission & { footer?: ReactNode }): ReactNode => (
  <>
    <SubmitButton {...frame} />
    {frame.footer}
  </>
);

interface FormSheetProps extends Submission, Omit<SheetProps, 'onOpened'> {
  /** The text field that takes the cursor as the sheet opens. */
  startAt?: string;
}

export function FormSheet({ startAt, ...sheet }: FormSheetProps): ReactNode {
  const { form } = sheet;
  return (
    <Sheet dirty={form.dirty} {...sheet} onOpened={() => startAt && form.startAt(startAt)} footer={footOf(sheet)} />
  );
}

export function FormScreen(screen: Submission & ScreenProps): ReactNode {
  useLeaveGuard(screen.form.dirty && !screen.form.busy);
  return <Screen {...screen} footer={footOf(screen)} />;
}

interface NoteSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'>, Omit<Submission, 'form'> {
  label: string;
  message?: string;
  optional?: boolean;
  /** The sheet closes once this has succeeded. */
  onSubmit: (text: string) => unknown;
}

/** Asks for one reason or note. */
export function NoteSheet({ label, message, optional, onSubmit, ...sheet }: NoteSheetProps): ReactNode {
  const form = useForm({
    initial: { text: '' },
    fieldFor: { note: 'text', reason: 'text' },
    async onSubmit(values) {
      await onSubmit(accept(z.object({ text: optional ? noteOrBlank : note }), values).text);
      sheet.onClose();
    },
  });
  return (
    <FormSheet {...sheet} form={form} startAt="text">
      {message ? <Text color="muted">{message}</Text> : null}
      <TextField label={label} multiline {...form.field('text')} />
    </FormSheet>
  );
}
