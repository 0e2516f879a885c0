export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** "20:05" */
export function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map((value) => String(value).padStart(2, "0")).join(":");
}

export function getTimeOfDay(date: Date): TimeOfDay {
  return { hour: date.getHours(), minute: date.getMinutes() };
}

export function setTimeOfDay(date: Date, { hour, minute }: TimeOfDay): Date {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate(), hour, minute);
}
