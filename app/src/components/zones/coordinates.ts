import { type Place, place, westernDigits } from '@chores/core';

const DEGREES = /([-−]?)(\d+(?:[.,]\d+)?)[\s°]*([NSEW]?)/gi;

/** Reads "52.52, 13.405", "52,52 13,405" or "33.9° S, 18.4° E", as map apps copy them. */
export function readPlace(text: string): Place | undefined {
  const numbers = [...westernDigits(text).matchAll(DEGREES)].map(
    ([, minus, digits = '', side = '']) =>
      Number(digits.replace(',', '.')) * (minus || /[SW]/i.test(side) ? -1 : 1),
  );
  const [lat, lng] = numbers;
  return numbers.length === 2 ? place.safeParse({ lat, lng }).data : undefined;
}

/** To about a metre. */
export const formatPlace = ({ lat, lng }: Place): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
