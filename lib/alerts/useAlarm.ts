import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { useEffect } from 'react';
import alarmSound from '../../assets/sounds/alarm.wav';
import { SECOND } from '../../core/time/instants';
import { reportFault } from '../crashReports';

const RESUME_INTERVAL = 2 * SECOND;

/** Loops the alarm while `sounding`. Where the platform is keeping it silent, gives the function that a tap must call. */
export function useAlarm(sounding: boolean): (() => void) | null {
  useEffect(() => {
    // In any other mode, Android pauses the alarm when another app makes a sound.
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(reportFault);
  }, []);
  useEffect(() => {
    if (!sounding) return;
    const player = createAudioPlayer(alarmSound);
    player.loop = true;
    // iOS pauses it for a call or an unplugged speaker, does not always resume it, and throws while a call lasts.
    const play = (): void => {
      try {
        if (!player.playing) player.play();
      } catch (error) {
        reportFault(error);
      }
    };
    play();
    const timer = setInterval(play, RESUME_INTERVAL);
    return () => {
      clearInterval(timer);
      player.pause();
      player.release();
    };
  }, [sounding]);
  return null;
}
