#!/usr/bin/env node
import { fileURLToPath } from 'node:url';

import { DataFileError } from '@daymark/atlas/dataFileError';
import { Command } from 'commander';

import { version } from '../../../package.json';
import { describeDisabledFeatures } from '../disabledFeatures';
import { serve } from '../serve';
import { readSettings } from '../settings';
import { StartupError } from '../startupError';
import { runBackup, runRestore } from './backup';
import { type CommandContext, createCommandContext } from './commandContext';
import { runGrant } from './grant';
import { runVisaImport, runWikivoyageImport } from './import';

const USAGE_EXIT_CODE = 2;

const SETTINGS_HELP = `
Settings are read from the environment, and none is required:
  HOST          The address to listen on (127.0.0.1)
  PORT          The port to listen on (3000)
  DATA_DIR      The directory of the embedded database and the tickets (.data)
  DATABASE_URL  A PostgreSQL server to use instead of the embedded database
  PUBLIC_URL    The address that people reach this server at, for links
  SMTP_URL      The mail server for sign-in e-mails, with MAIL_FROM as their sender

All of them are listed in ${fileURLToPath(new URL('../../docs/deployment.md', import.meta.url))}`;

// This file runs as dist/server/daymark.js.
const distDir = fileURLToPath(new URL('..', import.meta.url));

async function runCommand(command: (context: CommandContext) => Promise<string>): Promise<void> {
  try {
    console.log(await command(createCommandContext(distDir, process.env)));
  } catch (error) {
    const isSystemError = error instanceof Error && 'syscall' in error;
    console.error(
      error instanceof StartupError || error instanceof DataFileError || isSystemError
        ? error.message
        : error,
    );
    process.exitCode = 1;
  }
}

const program = new Command('daymark')
  .description('A trip planner whose days can really be done')
  .version(version)
  .addHelpText('after', SETTINGS_HELP)
  .showHelpAfterError()
  .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : USAGE_EXIT_CODE));

program
  .command('serve')
  .description('run the API and the web app')
  .action(async () => {
    await serve({ distDir, webFolder: 'web', env: process.env });
    process.stdout.write(describeDisabledFeatures(readSettings(process.env)));
  });

program
  .command('backup <file>')
  .description('write the database and the tickets to one new file')
  .action((path: string) => runCommand((context) => runBackup(path, context)));

program
  .command('restore <file>')
  .description('load a backup into an empty database, embedded or PostgreSQL')
  .action((path: string) => runCommand((context) => runRestore(path, context)));

program
  .command('grant <email> <date>')
  .description('give an account Premium to the end of a date (YYYY-MM-DD)')
  .action((email: string, date: string) =>
    runCommand((context) => runGrant([email, date], context)),
  );

const importCommand = program
  .command('import')
  .description('add to the atlas: import wikivoyage <dump>, or import visas <file>');

importCommand
  .command('wikivoyage <dump>')
  .description(
    'make guides, for places that have none, from an English Wikivoyage dump (.xml or .xml.bz2)',
  )
  .action((path: string) => runCommand((context) => runWikivoyageImport(path, context)));

importCommand
  .command('visas <file>')
  .description('load entry rules from a Passport Index table (CSV)')
  .option('--as-of <month>', "the month of the table, as YYYY-MM (default: the file's date)")
  .action((path: string, { asOf }: { asOf?: string }) =>
    runCommand((context) => runVisaImport(path, asOf, context)),
  );

await program.parseAsync();
