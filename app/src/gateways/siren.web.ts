import { Asset } from 'expo-asset';
import { Vibration } from 'react-native';
import sound from '@/assets/sounds/sos_alarm.wav';
import { type StartSiren, VIBRATION_PATTERN } from './sirenTypes';

const PATTERN_MS = VIBRATION_PATTERN.reduce((sum, ms) => sum + ms);

/** Not expo-audio, which does not tell when a browser refuses to play. */
export const startSiren: StartSiren = (report) => {
  const audio = Object.assign(new Audio(Asset.fromModule(sound).uri), { loop: true });
  const running = new AbortController();
  const { signal } = running;
  let touched = false;

  function play(): void {
    audio.play().then(
      () => report(null),
      ({ name }: Error) =>
        signal.aborted || report(name === 'NotAllowedError' ? 'blocked' : 'failed'),
    );
  }
  play();
  // The first touch or key is what lifts a browser's block.
  for (const event of ['click', 'keyup']) addEventListener(event, play, { signal, capture: true });

  const vibrating = setInterval(() => {
    touched = navigator.userActivation.hasBeenActive;
    if (touched) Vibration.vibrate(VIBRATION_PATTERN);
  }, PATTERN_MS);

  return () => {
    running.abort();
    audio.pause();
    clearInterval(vibrating);
    if (touched) Vibration.cancel();
  };
};
