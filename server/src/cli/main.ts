#!/usr/bin/env node
import { fileURLToPath } from 'node:url';

import { serve } from '../serve';
import { grant } from './grant';

const USAGE_ERROR = 2;

const HELP = `Usage: daymark <command>

Commands:
  serve                 Run the API and the web app
  grant <email> <date>  Give an account Premium to the end of a date (YYYY-MM-DD)

Settings, read from the environment:
  HOST             The address to listen on (127.0.0.1)
  PORT             The port to listen on (3000)
  DATA_DIR         The folder of the embedded database (.data)
  DATABASE_URL     A PostgreSQL server to use in its place
  PUBLIC_URL       The address that people reach this server at, for links
  SMTP_URL         The mail server for sign-in e-mails, with MAIL_FROM as their sender
  TRUSTED_PROXIES  The addresses of proxies whose X-Forwarded-For is believed
  CORS_ORIGINS     Other sites whose pages may call the API, with commas between
  PLANNER_THREADS  How many trips are planned at once (2, or 1 on up to two cores)
  LOG_LEVEL        debug, info, warn, error or silent (info)

Those for Apple, Google and the app stores are in docs/accounts.md.`;

// This file runs as dist/server/daymark.js.
const distDir = fileURLToPath(new URL('..', import.meta.url));

const words = process.argv.slice(2);
const command = words.join(' ');

if (words.some((word) => ['--help', '-h', 'help'].includes(word))) {
  console.log(HELP);
} else if (command === 'serve') {
  await serve({ distDir, webFolder: 'web', env: process.env });
} else if (words[0] === 'grant') {
  await grant(words.slice(1), distDir);
} else {
  console.error(command ? `Unknown command: ${command}\n\n${HELP}` : HELP);
  process.exitCode = USAGE_ERROR;
}
