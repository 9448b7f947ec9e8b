import type { TFunction } from 'i18next';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import { create } from 'zustand';
import { i18n } from '../../core/languages';
import { reportFault } from '../../lib/crashReports';
import { haptics } from '../../lib/haptics';
import { describeError, isRefusal } from '../../lib/problems';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface OverlayState {
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  message: { text: string; failed: boolean } | null;
  /** The root, then each open sheet. Only the last draws, since nothing beneath a modal can show above it. */
  hosts: string[];
}

export const useOverlays = create<OverlayState>(() => ({ question: null, message: null, hosts: [] }));

/** Either may name a patient, which the next person to hold the phone must not see. */
export function clearOverlays(): void {
  useOverlays.getState().question?.answer(false);
  useOverlays.setState({ message: null });
}

/** Asks in a dialog. Dismissing it answers no. */
export function confirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  if (Platform.OS === 'ios') Keyboard.dismiss();
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}

export const confirmDiscard = (t: TFunction): Promise<boolean> =>
  confirm({
    title: t('kit.discard.title'),
    message: t('kit.discard.message'),
    confirmLabel: t('kit.discard.confirm'),
    cancelLabel: t('kit.discard.cancel'),
    danger: true,
  });

/** A passing message, which never blocks a tap. */
export function showMessage(text: string, { failed = false } = {}): void {
  haptics[failed ? 'error' : 'success']();
  AccessibilityInfo.announceForAccessibility(text);
  useOverlays.setState({ message: { text, failed } });
}

/** Runs an action that has no form to show its failure, and says how it went. Never rejects. */
export async function attempt(action: () => unknown, doneMessage?: string): Promise<boolean> {
  try {
    await action();
    if (doneMessage) showMessage(doneMessage);
    return true;
  } catch (error) {
    if (!isRefusal(error)) reportFault(error);
    showMessage(describeError(error, i18n.t), { failed: true });
    return false;
  }
}
