import { HttpError } from './httpError';

/** Returns a function that counts one request, and throws once `limit` is reached in a UTC day. */
export function createDailyLimit(limit: number): (currentDate: Date) => void {
  let countedDay = '';
  let requestCount = 0;

  return (currentDate) => {
    const day = currentDate.toISOString().slice(0, 10);
    if (day !== countedDay) requestCount = 0;
    countedDay = day;
    if (requestCount >= limit) throw new HttpError(429, 'daily_limit_reached');
    requestCount += 1;
  };
}
