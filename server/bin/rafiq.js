#!/usr/bin/env node
import closeWithGrace from 'close-with-grace';
import { program } from 'commander';
import { loggable } from '../src/core/errors.js';

const { env } = process;

function runUntilStopped(server) {
  closeWithGrace({ delay: 25_000 }, async ({ err }) => {
    if (err) server.app.log.fatal(loggable(err), 'Stopping after an unexpected error');
    await server.close();
  });
}

program.name('rafiq');

program
  .command('demo')
  .description('Run the API and the app preview with an invented insurer, on loopback only')
  .option('--in-memory', 'keep the database in memory')
  .action(async ({ inMemory }) => {
    const { startDemo } = await import('../src/demo/start.js');
    runUntilStopped(await startDemo({ env, inMemory }));
  });

program
  .command('serve')
  .description('Run the production server')
  .action(async () => {
    const { createServer } = await import('../src/server.js');
    const server = await createServer({ mode: 'production', env });
    await server.services.jobs.start();
    console.log(`Rafiq is listening at ${await server.listen()}`);
    runUntilStopped(server);
  });

program
  .command('admin-token')
  .description('Issue a token with the admin role straight from the database, such as the first')
  .argument('<name>', 'whose it is')
  .action(async name => {
    const { issueAdminToken } = await import('../src/operations/admin-token.js');
    console.log(await issueAdminToken(name, env));
  });

program
  .command('backup')
  .description('Copy the database, the files and the sealed key into a new folder')
  .argument('<folder>')
  .action(async folder => {
    const { backUp } = await import('../src/operations/backup.js');
    console.log(`Saved the database, the key and ${await backUp(folder, env)} files in ${folder}.`);
  });

program
  .command('restore')
  .description('Fill an empty database and the file store from a backup')
  .argument('<folder>')
  .action(async folder => {
    const { restore } = await import('../src/operations/backup.js');
    const { copied, secretKey } = await restore(folder, env);
    console.log(`Restored the database and ${copied} files.`);
    if (secretKey !== env.SECRET_KEY) console.log(`Start it with:\nSECRET_KEY=${secretKey}`);
  });

const office = program.command('office').description('The back office: a client of /staff/*');
if (process.argv.includes('office')) {
  await (await import('../src/office/commands.js')).addOfficeCommands(office);
}

program.parseAsync().catch(error => {
  console.error(error.message);
  process.exit(1);
});
