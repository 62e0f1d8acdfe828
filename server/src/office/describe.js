import { loadFeatures } from '../features.js';

function hintOf({ type, items }) {
  if (type === 'object' || items?.[0].type === 'object') return '<json>';
  return { array: '<a,b>', boolean: '[true|false]' }[type] ?? '<value>';
}

function optionOf([name, description]) {
  const { flags = {}, allow, items } = description;
  const choices = flags.only ? allow : items?.[0].flags?.only && items[0].allow;
  const required = flags.presence === 'required';
  const help = [
    flags.description,
    choices && `one of: ${choices.join(', ')}`,
    items?.[0].keys && `a list of { ${Object.keys(items[0].keys).join(', ')} }`,
    required && 'required',
    flags.default !== undefined && `default ${JSON.stringify(flags.default)}`,
  ];
  return { name, required, hint: hintOf(description), help: help.filter(Boolean).join('; ') };
}

function commandsOf({ office, method, url, file, access, creates, query, body, summary }) {
  const [queryKeys, bodyKeys] = [query, body].map(schema => schema?.describe().keys ?? {});
  return [office].flat().map(entry => {
    const own = {
      summary,
      preset: {},
      ...(typeof entry === 'string' ? { command: entry } : entry),
    };
    return {
      ...own,
      roles: access.roles,
      route: { method, url, file, body: Boolean(body) },
      keys: { query: Object.keys(queryKeys), body: Object.keys(bodyKeys) },
      options: Object.entries({ ...queryKeys, ...bodyKeys })
        .filter(([key]) => !(key in own.preset) && !(key === 'id' && creates))
        .map(optionOf),
    };
  });
}

/** Every staff route names its commands in `office`. This gives them, with their options, as JSON. */
export const describeCommands = async () =>
  (await loadFeatures('production'))
    .flatMap(feature => feature.routes ?? [])
    .filter(route => route.office)
    .flatMap(commandsOf);
