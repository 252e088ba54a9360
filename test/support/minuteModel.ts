/**
 * Dispatch by brute force, sharing no code with the product. Time is whole minutes from a midnight. A world is
 * `{ jobs: [{ id, cancelled, days: [{ id, start, end, overnight, crews: [{ id, truckId, userIds, start, end }] }] }],
 * absences: [{ holder, start, end }] }`.
 */
export const DAY = 24 * 60;

export const midnightBefore = (minute) => Math.floor(minute / DAY) * DAY;

function nightEnd(day, days) {
  const laterStarts = days.map(({ start }) => start).filter((start) => start > day.start);
  if (laterStarts.length > 0) return Math.min(...laterStarts);
  const morning = midnightBefore(day.start) + DAY + 8 * 60;
  return morning > day.end ? morning : morning + DAY;
}

function claimsOf({ jobs, absences }) {
  const claims = absences.map((absence, index) => ({ ...absence, name: `absence ${index}` }));
  for (const job of jobs.filter(({ cancelled }) => !cancelled)) {
    for (const day of job.days) {
      for (const { id, truckId, userIds, start, end } of day.crews) {
        for (const holder of [truckId, ...userIds].filter(Boolean))
          claims.push({ holder, start, end, job, name: id });
        if (day.overnight && truckId)
          claims.push({
            holder: truckId,
            start: day.end,
            end: nightEnd(day, job.days),
            job,
            name: `night ${id}`,
            night: true,
          });
      }
    }
  }
  return claims;
}

/** One entry for each minute in which two things want the same person or truck. */
export function doubleBookings(world) {
  const wanting = new Map();
  const found = new Set();
  for (const claim of claimsOf(world)) {
    for (let minute = claim.start; minute < claim.end; minute++) {
      const cell = `${claim.holder} ${minute}`;
      const others = wanting.get(cell) ?? [];
      for (const other of others) {
        const isHarmless = other.job === claim.job && (!claim.job || claim.night || other.night);
        if (!isHarmless) found.add(`${cell} ${[claim.name, other.name].sort()}`);
      }
      wanting.set(cell, [...others, claim]);
    }
  }
  return found;
}

export function setDayHours(day, start, end) {
  for (const crew of day.crews) {
    crew.start += start - day.start;
    crew.end = crew.end === day.end ? end : crew.end + start - day.start;
    if (crew.start >= crew.end) crew.start = start;
  }
  Object.assign(day, { start, end });
}

export const shiftDay = (day, minutes) => setDayHours(day, day.start + minutes, day.end + minutes);
