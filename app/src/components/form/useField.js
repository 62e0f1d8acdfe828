import { useEffect } from 'react';
import { useController } from 'react-hook-form';

/** `useController` for a control that shows its own error. The form shows the errors of all others. */
export function useField({ control, shownFields }, name) {
  useEffect(() => {
    shownFields.add(name);
    return () => shownFields.delete(name);
  }, [shownFields, name]);
  return useController({ control, name });
}
