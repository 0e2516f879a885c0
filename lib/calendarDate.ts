import { format } from "date-fns/format";

/** "YYYY-MM-DD" in the device's time zone. `toISOString` would give the date in UTC. */
export function formatCalendarDate(date: Date): string {
  return format(date, "yyyy-MM-dd");
}

/** Local noon of a "YYYY-MM-DD" date. A clock change can skip midnight, but not noon. */
export function parseCalendarDate(calendarDate: string): Date {
  const [year = NaN, month = NaN, day = NaN] = calendarDate.split("-").map(Number);
  return new Date(year, month - 1, day, 12);
}
