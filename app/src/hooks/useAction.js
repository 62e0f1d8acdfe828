import { useRef, useState } from 'react';
import { i18n } from '../i18n';
import { reportCrash } from '../services/crashReports';
import { toast } from '../services/toast';

/** What to tell the member about an error. Anything but the server's own words is reported. */
export function messageOf(error) {
  if (error.name === 'ApiError') return error.message;
  reportCrash(error);
  return i18n.t('errors.unexpected');
}

/** Runs an async action once at a time, and shows its failure as a toast. Gives `[run, busy]`. */
export function useAction(action) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  async function run(...args) {
    if (running.current) return;
    running.current = true;
    try {
      const result = action(...args);
      if (result?.then) setBusy(true);
      await result;
    } catch (error) {
      toast.error(messageOf(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return [run, busy];
}
