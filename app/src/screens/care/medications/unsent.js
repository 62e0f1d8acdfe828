import { submit } from '../../../api/writes';

const OWN = { origin: 'self', refillsLeft: 0, taken: [] };

/** Queues a change of the medication `id`. Changes to one medication keep their order. */
export const submitChange = (id, write) =>
  submit({
    kind: 'medication',
    lane: `medication ${id}`,
    medicationId: id,
    refresh: ['/medications'],
    ...write,
  });

function changed(medication, { path, body }) {
  if (!path.endsWith('/doses')) return { ...medication, ...body, unsent: true };
  const { date, time, taken } = body;
  const others = medication.taken.filter(dose => dose.date !== date || dose.time !== time);
  return { ...medication, taken: taken ? [...others, { date, time }] : others, unsentDose: true };
}

function applied(medications, write) {
  const { medicationId: id, method, path } = write;
  if (method === 'DELETE') return medications.filter(one => one.id !== id);
  const isNew = path === '/medications' && !medications.some(one => one.id === id);
  return (isNew ? [...medications, { ...OWN, id }] : medications).map(one =>
    one.id === id ? changed(one, write) : one,
  );
}

/** The family's medications as they will be once the queued `writes` are sent. */
export const withUnsent = (medications, writes) =>
  writes
    .filter(({ kind, refusal }) => kind === 'medication' && !refusal)
    .reduce(applied, medications);
