import { useNow } from './useNow';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The time left until an instant by the server's clock, as "14:59" or "23 h 59 min". */
export function useCountdown(expiresAt: string | number) {
  const now = Date.parse(useNow('second'));
  const secondsLeft = Math.max(0, Math.ceil((new Date(expiresAt).getTime() - now) / 1000));
  const minutes = Math.floor(secondsLeft / 60);
  const text =
    minutes < 60
      ? `${minutes}:${twoDigits(secondsLeft % 60)}`
      : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
  return { secondsLeft, expired: secondsLeft === 0, text };
}
