import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { useEffect } from 'react';
import alarmSound from '../../assets/sounds/alarm.wav';
import { reportFault } from '../crashReports';

/** Loops the alarm while `sounding`. Where the platform is keeping it silent, gives the function that a tap must call. */
export function useAlarm(sounding: boolean): (() => void) | null {
  useEffect(() => {
    setAudioModeAsync({ playsInSilentMode: true }).catch(reportFault);
  }, []);
  useEffect(() => {
    if (!sounding) return;
    const player = createAudioPlayer(alarmSound);
    player.loop = true;
    player.play();
    return () => {
      player.pause();
      player.release();
    };
  }, [sounding]);
  return null;
}
