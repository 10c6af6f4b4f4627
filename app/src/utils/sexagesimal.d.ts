declare module '@mapbox/sexagesimal' {
  /** Latitude and longitude, or null unless the whole text is two coordinates. */
  export function pair(text: string): [number, number] | null;
}
