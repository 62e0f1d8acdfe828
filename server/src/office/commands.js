import { randomUUID } from 'node:crypto';
import { Option } from 'commander';
import { loadFeatures } from '../features.js';
import { call } from './call.js';
import { print } from './print.js';
import { showProgress } from './progress.js';

const kebabCase = name => name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);

function parserOf({ type, items }) {
  if (type === 'object' || items?.[0].type === 'object') return { hint: 'json', parse: JSON.parse };
  if (type === 'array')
    return { hint: 'a,b', parse: text => text.split(',').map(part => part.trim()) };
  return { hint: 'value', parse: text => text };
}

function optionOf(name, description) {
  const { flags = {}, allow, items, type } = description;
  const { hint, parse } = parserOf(description);
  const choices = flags.only ? allow : items?.[0].flags?.only && items[0].allow;
  const required = flags.presence === 'required';
  const help = [
    flags.description,
    choices && `one of: ${choices.join(', ')}`,
    items?.[0].keys && `a list of { ${Object.keys(items[0].keys).join(', ')} }`,
    required && 'required',
    flags.default !== undefined && `default ${JSON.stringify(flags.default)}`,
  ];
  const option = new Option(
    `--${kebabCase(name)} ${type === 'boolean' ? '[true|false]' : `<${hint}>`}`,
    help.filter(Boolean).join('; '),
  );
  return option.makeOptionMandatory(required).argParser(text => {
    try {
      return parse(text);
    } catch {
      throw new Error(`--${kebabCase(name)} takes JSON.`);
    }
  });
}

function addCommand(
  office,
  route,
  { command, preset = {}, columns, progress, summary = route.summary },
) {
  const [groupName, name] = command.split(' ');
  const group =
    office.commands.find(known => known.name() === groupName) ?? office.command(groupName);
  const leaf = name ? group.command(name) : group;
  leaf.description(`${summary} [${route.access.roles.join(', ')}]`);
  if (name) group.summary(group.commands.map(known => known.name()).join(', '));

  for (const [, param] of route.url.matchAll(/:(\w+)/g)) leaf.argument(`<${param}>`);
  if (route.file) leaf.argument('<file>');
  const keys = {
    query: route.query?.describe().keys ?? {},
    body: route.body?.describe().keys ?? {},
  };
  for (const [key, description] of Object.entries({ ...keys.query, ...keys.body })) {
    if (!(key in preset) && !(key === 'id' && route.creates))
      leaf.addOption(optionOf(key, description));
  }

  leaf.action(async () => {
    const given = { ...leaf.opts(), ...preset };
    const pick = part =>
      Object.fromEntries(Object.entries(given).filter(([key]) => key in keys[part]));
    const stopShowing =
      progress && showProgress(progress, (given.id ??= randomUUID()), office.opts());
    const answer = await call(
      route,
      { args: leaf.args, query: pick('query'), body: pick('body') },
      office.opts(),
    ).finally(stopShowing);
    await print(answer, { columns, ...office.opts() });
  });
}

/** Every staff route names its command in `office`; arguments, options and help come from the route. */
export async function addOfficeCommands(office) {
  office
    .addOption(
      new Option('--url <address>', 'the server')
        .env('RAFIQ_URL')
        .default(`http://127.0.0.1:${process.env.PORT || 4000}`),
    )
    .addOption(
      new Option('--token <token>', 'a staff token; the demo’s is found by itself').env(
        'RAFIQ_TOKEN',
      ),
    )
    .addOption(
      new Option('--lang <language>', 'the language of messages')
        .choices(['en', 'ar'])
        .default('en'),
    )
    .option('--json', 'print the answer as JSON')
    .option('--out <file>', 'where to save an answer that is a file')
    .configureHelp({ showGlobalOptions: true, sortSubcommands: true });
  for (const route of (await loadFeatures('production')).flatMap(feature => feature.routes ?? [])) {
    for (const entry of [route.office ?? []].flat()) {
      addCommand(office, route, typeof entry === 'string' ? { command: entry } : entry);
    }
  }
}
