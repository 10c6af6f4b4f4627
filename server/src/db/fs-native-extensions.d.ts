declare module 'fs-native-extensions' {
  /** Takes an exclusive lock on an open file, or returns false if somebody else holds one. */
  export function tryLock(fd: number): boolean;
  /** Takes that lock once it is free. */
  export function waitForLock(fd: number): Promise<void>;
}
