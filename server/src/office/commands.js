import { randomUUID } from 'node:crypto';
import { Option } from 'commander';
import { call } from './call.js';
import { loadCommands } from './catalogue.js';
import { print } from './print.js';
import { showProgress } from './progress.js';

const kebabCase = name => name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);

const PARSERS = {
  '<json>': JSON.parse,
  '<a,b>': text => text.split(',').map(part => part.trim()),
};

function optionOf({ name, hint, help, required }) {
  const flag = `--${kebabCase(name)}`;
  return new Option(`${flag} ${hint}`, help).makeOptionMandatory(required).argParser(text => {
    try {
      return (PARSERS[hint] ?? String)(text);
    } catch {
      throw new Error(`${flag} takes JSON.`);
    }
  });
}

function addCommand(
  office,
  { command, summary, roles, route, keys, options, preset, columns, progress },
) {
  const [groupName, name] = command.split(' ');
  const group =
    office.commands.find(known => known.name() === groupName) ?? office.command(groupName);
  const leaf = name ? group.command(name) : group;
  leaf.description(`${summary} [${roles.join(', ')}]`);
  if (name) group.summary(group.commands.map(known => known.name()).join(', '));

  for (const [, param] of route.url.matchAll(/:(\w+)/g)) leaf.argument(`<${param}>`);
  if (route.file) leaf.argument('<file>');
  for (const option of options) leaf.addOption(optionOf(option));

  leaf.action(async () => {
    const given = { ...leaf.opts(), ...preset };
    const pick = part =>
      Object.fromEntries(Object.entries(given).filter(([key]) => keys[part].includes(key)));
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

/** Arguments, options and help come from the staff routes. */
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
  for (const command of await loadCommands()) addCommand(office, command);
}
