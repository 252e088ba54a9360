import type { calendarRoutes } from '@walkboard/domain/api/calendar';
import { DONE } from '@walkboard/domain/api/fields';
import { DAYS_AHEAD, needsAttention } from '@walkboard/domain/attention/needsAttention';
import { DAYS_IN_A_WEEK } from '@walkboard/domain/calendar/columns';
import { weekOf } from '@walkboard/domain/calendar/weekOf';
import { addDays, nowInstant, startOfWeek, toWallClock } from '@walkboard/domain/time';
import type { Handlers } from '../http/handlers';
import { todayOf } from '../scope';
import { moveBlock } from './moveBlock';
import { readOutlook } from './readOutlook';

export const calendarHandlers: Handlers<typeof calendarRoutes> = {
  async getCalendar(call) {
    const from = call.query.from ?? startOfWeek(todayOf(call));
    return weekOf(await readOutlook(call, from, DAYS_IN_A_WEEK), from);
  },

  async moveBlock(call) {
    await moveBlock(call, call.params.id, call.body);
    return DONE;
  },

  async getAttention(call) {
    const [now, zone] = [nowInstant(), call.company.timezone];
    const outlook = await readOutlook(call, addDays(toWallClock(now, zone).date, -1), DAYS_AHEAD + 1);
    return { items: needsAttention(outlook, now, zone), nextCursor: null };
  },
};
