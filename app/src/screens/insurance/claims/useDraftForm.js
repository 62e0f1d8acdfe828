import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useId, useRef, useState } from 'react';
import { submit } from '../../../api/writes';
import { useAppForm } from '../../../components/form/useAppForm';
import { messageOf } from '../../../hooks/useAction';
import { toast } from '../../../services/toast';
import { discardDraft, openDraft, saveDraft } from './drafts';

/** A query of the draft that this screen opens with, or of null. It is read once. */
export const useOpenedDraft = (wanted, replaces) =>
  useQuery({
    queryKey: ['opened draft', useId(), replaces],
    queryFn: () => openDraft(wanted, replaces),
    meta: { keep: false },
    staleTime: 'static',
    gcTime: 0,
  });

/**
 * A `useAppForm` that saves every change as the draft `key`. `send(write, title)` queues it, and
 * gives the outcome if the member is still looking; `save(changes)` settles once they are
 * stored, and `discard()` deletes it. It cannot be sent while files are `attaching`.
 */
export function useDraftForm(key, options) {
  const navigation = useNavigation();
  const form = useAppForm(options);
  const closed = useRef(false);
  const [attaching, setAttaching] = useState(false);
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) => {
          if (!name || closed.current) return;
          saveDraft(key, { ...values }).catch(error => toast.error(messageOf(error)));
        },
      }),
    [subscribe, key],
  );

  async function send(write, title) {
    const refresh = ['/claims', '/benefits', '/home'];
    const outcome = await submit({ ...write, draft: key, refresh }).catch(error => {
      if (!navigation.isFocused())
        toast.error(messageOf(error), undefined, { link: write.editLink });
      throw error;
    });
    closed.current = true;
    await saveDraft(key, null);
    toast.outcome(outcome, title);
    return navigation.isFocused() ? outcome : undefined;
  }

  const save = changes => saveDraft(key, { ...form.getValues(), ...changes });

  function discard() {
    closed.current = true;
    return discardDraft(key, form.getValues());
  }

  return { ...form, key, save, send, discard, attaching, setAttaching };
}
