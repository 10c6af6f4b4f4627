import fs from 'node:fs';

export const MB = 2 ** 20;

/** Room for one more 16 MB file of the write-ahead log, without which the database stops. */
export const RESERVE = 20 * MB;

export function freeBytes(folder: string): number {
  const { bavail, bsize } = fs.statfsSync(folder);
  return bavail * bsize;
}

export const isFull = (folder: string): boolean => freeBytes(folder) < RESERVE;

export const diskFull = (folder: string, needed = RESERVE): string =>
  `The disk that holds ${folder} is full: ${Math.floor(freeBytes(folder) / MB)} MB are free, and ${Math.ceil(needed / MB)} MB are needed`;
