export interface Clock {
  getCurrentTime(): Date;
}
