import { useEffect, useReducer } from 'react';
import { usePreferences } from '../services/preferences';

const TOLERANCE = 30_000;

/** The server's time, so that a phone with a wrong clock still shows true deadlines. */
export const now = () => new Date(Date.now() + usePreferences.getState().clockOffset);

export function followServerTime(serverTime) {
  if (Math.abs(serverTime - now()) > TOLERANCE) {
    usePreferences.setState({ clockOffset: serverTime - Date.now() });
  }
}

/** `now()`, drawn again every `everyMs` and whenever the server's clock is found to have moved. */
export function useNow(everyMs = 15_000) {
  const [, redraw] = useReducer(count => count + 1, 0);
  usePreferences(state => state.clockOffset);
  useEffect(() => {
    const timer = setInterval(redraw, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now();
}
