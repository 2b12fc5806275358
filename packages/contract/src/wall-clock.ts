import type { WallTime } from './values';

// Wall times are reckoned as if in UTC, which has no clock changes, so no device's zone can bend them.
const onSteadyClock = (time: WallTime) => Date.parse(`${time}:00Z`);

export const addWallMinutes = (time: WallTime, minutes: number): WallTime =>
  new Date(onSteadyClock(time) + minutes * 60_000).toISOString().slice(0, 16);

export const wallMinutesBetween = (from: WallTime, until: WallTime) =>
  (onSteadyClock(until) - onSteadyClock(from)) / 60_000;
