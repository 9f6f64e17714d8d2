import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { usePlatform } from '../context/RuntimeContext';
import { getCalendarDate } from '../services/calendar';

function getToday(): string {
  return getCalendarDate(new Date());
}

/** Returns the phone's calendar date, `YYYY-MM-DD`, and follows it past midnight. */
export function useToday(): string {
  const { lifecycle } = usePlatform();
  const [today, setToday] = useState(getToday);
  useEffect(() => {
    const updateToday = () => setToday(getToday());
    const timer = setInterval(updateToday, millisecondsInMinute);
    const unsubscribe = lifecycle.subscribe(updateToday);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [lifecycle]);
  return today;
}
