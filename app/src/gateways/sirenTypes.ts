/** `blocked` is a browser's refusal to play before the page has been touched. */
export type SirenTrouble = 'blocked' | 'failed';

/** Loops the alarm's sound and vibration until the function that it returns is called. */
export type StartSiren = (report: (trouble: SirenTrouble | null) => void) => () => void;

export const VIBRATION_PATTERN = [0, 800, 400];
