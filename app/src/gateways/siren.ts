import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import sound from '@/assets/sounds/sos_alarm.wav';
import { type StartSiren, VIBRATION_PATTERN } from './sirenTypes';

export const startSiren: StartSiren = (report) => {
  let stopped = false;
  const player = createAudioPlayer(sound);
  player.loop = true;
  Vibration.vibrate(VIBRATION_PATTERN, true);
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' })
    .finally(() => stopped || player.play())
    .catch(() => report('failed'));

  return () => {
    stopped = true;
    Vibration.cancel();
    player.pause();
    player.release();
  };
};
