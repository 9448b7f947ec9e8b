import { useEffect, useState } from 'react';
import { reportFault } from '../crashReports';
import { isRefusal } from '../problems';
import { useRadio } from './chosenRadio';
import type { Progress, Watcher } from './progress';
import { hasProblem, RADIO_OBSTACLES, RadioError, type Radio } from './radio';

export type TaskState<Value> =
  { status: 'working'; progress: Progress } | { status: 'failed'; error: unknown } | { status: 'done'; value: Value };

export type RadioTask<Value> = (radio: Radio, watcher: Watcher) => Promise<Value>;

const STARTING: TaskState<never> = { status: 'working', progress: { step: 'searching' } };

/**
 * Runs the task given at mounting, and cancels it on unmounting.
 * One that Bluetooth's being off or denied has stopped starts again by itself once that is put right.
 */
export function useRadioTask<Value>(initialTask: RadioTask<Value>): TaskState<Value> & { retry: () => void } {
  const radio = useRadio();
  const [task] = useState(() => initialTask);
  const [round, setRound] = useState(0);
  const [state, setState] = useState<TaskState<Value>>(STARTING);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const show = (next: TaskState<Value>): void => void (signal.aborted || setState(next));
    show(STARTING);
    task(radio, { signal, onProgress: (progress) => show({ status: 'working', progress }) }).then(
      (value) => show({ status: 'done', value }),
      (error: unknown) => {
        if (!(error instanceof RadioError || isRefusal(error))) reportFault(error);
        show({ status: 'failed', error });
      },
    );
    return () => controller.abort();
  }, [radio, task, round]);

  const isObstructed = state.status === 'failed' && hasProblem(state.error, ...RADIO_OBSTACLES);
  useEffect(() => {
    if (!isObstructed) return;
    return radio.onStateChange(() => {
      radio.state().then((current) => current === 'ready' && setRound((count) => count + 1), reportFault);
    });
  }, [radio, isObstructed]);

  return { ...state, retry: () => setRound((count) => count + 1) };
}
