import { Asset } from 'expo-asset';
import { useCallback, useEffect, useState } from 'react';
import alarmSound from '../../assets/sounds/alarm.wav';

let element: HTMLAudioElement | undefined;
let wanted = false;

/**
 * Starts the sound even when it is not wanted, since only that tells whether the browser will allow it later.
 * expo-audio drops the answer of `play`, and Safari allows only the element that a tap has played.
 */
async function sound(): Promise<boolean> {
  element ??= Object.assign(new Audio(Asset.fromModule(alarmSound).uri), { loop: true });
  if (element.error) element.load();
  try {
    await element.play();
  } catch (error) {
    // A pause cuts short a start that was allowed.
    return (error as DOMException).name === 'AbortError';
  }
  if (!wanted) silence();
  return true;
}

function silence(): void {
  wanted = false;
  if (!element) return;
  element.pause();
  element.currentTime = 0;
}

export function useAlarm(sounding: boolean): (() => void) | null {
  const [allowed, setAllowed] = useState(true);
  const trySound = useCallback(() => void sound().then(setAllowed), []);
  useEffect(() => {
    wanted = sounding;
    trySound();
    return silence;
  }, [sounding, trySound]);
  return allowed ? null : trySound;
}
