/** The source of business time. SQL takes it as a parameter and never calls `now()`. */
export interface Clock {
  now(): Date;
}
