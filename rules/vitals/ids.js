// Ids that the phone and the server work out alike, without talking. They are version 8 UUIDs: a
// time, by which the server finds the record, then a digest that names nothing about health.

function digest(text, seed) {
  let hash = seed;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x9e3779b1);
    hash ^= hash >>> 15;
  }
  return (hash >>> 8).toString(16).padStart(6, '0');
}

export function timedId(at, ...parts) {
  const time = at.toString(16).padStart(12, '0');
  const [a, b, c] = [1, 2, 3].map(seed => digest([...parts, at].join(), seed));
  return `${time.slice(0, 8)}-${time.slice(8)}-8${a.slice(0, 3)}-8${a.slice(3)}-${b}${c}`;
}

export const timeOfId = id => parseInt(id.slice(0, 8) + id.slice(9, 13), 16);

/** The id of the alert that a reading at `at` raises. */
export const alertId = (memberId, { kind, severity }, at) => timedId(at, memberId, kind, severity);
