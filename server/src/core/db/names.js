// The code's names are camelCase, and the database's are snake_case.
import pg from 'pg';

function remembering(convert) {
  const known = new Map();
  return name => known.get(name) ?? known.set(name, convert(name)).get(name);
}

export const camelCase = remembering(name =>
  name.replace(/(?<=.)_(.)/g, (_, letter) => letter.toUpperCase()),
);

export const snakeCase = remembering(name =>
  name.replace(/(?<=[^A-Z])[A-Z]/g, '_$&').toLowerCase(),
);

export const identifier = remembering(name => pg.escapeIdentifier(snakeCase(name)));
