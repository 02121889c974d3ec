export interface AlarmTimes {
  /** The next schedule start as wall-clock time, such as `2027-01-12T18:00`. */
  scheduleAt: string | null;
  /** The end of a profile that was applied for a limited time. */
  restoreAtEpochMs: number | null;
}

export interface Scheduler {
  /**
   * Replaces the app's one alarm with the earlier of the two times, or cancels it. The alarm
   * starts the headless task. Without the exact-alarm grant it is set all the same, but can be late.
   */
  setAlarm(times: AlarmTimes): Promise<{isExact: boolean}>;
}
