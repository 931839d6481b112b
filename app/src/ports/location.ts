/** In WGS-84. */
export interface Position {
  lat: number;
  lng: number;
}

export interface Location {
  /** Needs the location permission. Rejects when the phone cannot tell. */
  current(): Promise<Position>;
}
