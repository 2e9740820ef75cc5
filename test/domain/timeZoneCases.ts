/** Each `date` is a daylight saving transition in its zone, except in Kolkata, which has none. */
export const TIME_ZONE_CASES = [
  { timeZone: 'Europe/Berlin', date: '2027-03-28' },
  { timeZone: 'America/New_York', date: '2027-11-07' },
  // The clock shifts by 30 minutes.
  { timeZone: 'Australia/Lord_Howe', date: '2027-04-04' },
  { timeZone: 'Australia/Lord_Howe', date: '2027-10-03' },
  // The clock shifts at midnight.
  { timeZone: 'America/Santiago', date: '2027-04-04' },
  { timeZone: 'America/Santiago', date: '2027-09-05' },
  { timeZone: 'Asia/Kolkata', date: '2027-06-15' },
];

/** Returns a reference implementation of local dates and times that shares no code with src/. */
export function createZoneFormatter(timeZone: string) {
  // The Swedish locale writes "YYYY-MM-DD" and "HH:MM".
  return {
    formatDate: new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short' }).format,
    formatTime: new Intl.DateTimeFormat('sv', { timeZone, timeStyle: 'short' }).format,
  };
}
