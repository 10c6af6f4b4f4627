import type { Child, LocationPoint, Place } from '@chores/core';

/** A place and what lies around it. */
export type Area = Place & { radiusM?: number };

export type DrawnZone = Required<Area> & { id: string; name: string; chosen?: boolean };

/** What both kinds of map draw. */
export interface Scene {
  child: Pick<Child, 'name' | 'color'>;
  position: (LocationPoint & { stale: boolean }) | null;
  zones: DrawnZone[];
  route?: Place[];
  sos?: Place | null;
}

export interface MapProps {
  scene: Scene;
  /** The map keeps these in view until somebody moves it. */
  focus: Area[];
  /** A new value brings a moved map back to `focus`. */
  subject: string;
  onPick?: (place: Place) => void;
}
