export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const formats = new Map<string, Intl.DateTimeFormat>();

function getFormat(timeZone: string): Intl.DateTimeFormat {
  // The Swedish locale writes ISO 8601 with a space in place of the "T".
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formats.set(timeZone, format);
  return format;
}

export function toLocalDateTime(epochMs: number, timeZone: string): string {
  return getFormat(timeZone).format(epochMs).replace(' ', 'T');
}

export function getUtcOffsetMinutes(epochMs: number, timeZone: string): number {
  const localMs = Date.parse(`${toLocalDateTime(epochMs, timeZone)}Z`);
  return localMs / MINUTE_MS - Math.floor(epochMs / MINUTE_MS);
}

/** As `ZonedDateTime.of`: a time in a gap shifts forward, and an overlap takes the earlier instant. */
export function toEpochMs(localDateTime: string, timeZone: string): number {
  const localMs = Date.parse(`${localDateTime}Z`);
  if (Number.isNaN(localMs)) {
    throw new Error(`localDateTime "${localDateTime}" is not of the form 2027-01-12T09:41`);
  }
  const applyOffsetAt = (epochMs: number) =>
    localMs - getUtcOffsetMinutes(epochMs, timeZone) * MINUTE_MS;
  const withEarlierOffset = applyOffsetAt(localMs - DAY_MS);
  const withLaterOffset = applyOffsetAt(localMs + DAY_MS);
  const isValid = (epochMs: number) => applyOffsetAt(epochMs) === epochMs;
  return [withEarlierOffset, withLaterOffset].find(isValid) ?? withEarlierOffset;
}

/** As Kotlin's `AlarmTime`: a skipped time is due when the gap ends, a repeated one at its next instant. */
export function toAlarmEpochMs(localDateTime: string, timeZone: string, nowMs: number): number {
  let epochMs = toEpochMs(localDateTime, timeZone);
  while (toLocalDateTime(epochMs - MINUTE_MS, timeZone) > localDateTime) {
    epochMs -= MINUTE_MS;
  }
  const offsetChangeMinutes =
    getUtcOffsetMinutes(epochMs, timeZone) - getUtcOffsetMinutes(epochMs + DAY_MS, timeZone);
  const laterEpochMs = epochMs + offsetChangeMinutes * MINUTE_MS;
  const isRepeated = toLocalDateTime(laterEpochMs, timeZone) === localDateTime;
  return isRepeated && epochMs <= nowMs ? laterEpochMs : epochMs;
}
