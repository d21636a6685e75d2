#!/usr/bin/env node
import { fileURLToPath } from 'node:url';

import { serve } from '../serve';

const USAGE_ERROR = 2;

const HELP = `Usage: daymark <command>

Commands:
  serve   Run the API and the web app

Settings, read from the environment:
  HOST             The address to listen on (127.0.0.1)
  PORT             The port to listen on (3000)
  DATA_DIR         The folder of the embedded database (.data)
  DATABASE_URL     A PostgreSQL server to use in its place
  CORS_ORIGINS     Other sites whose pages may call the API, with commas between
  PLANNER_THREADS  How many trips are planned at once (2, or 1 on up to two cores)
  LOG_LEVEL        debug, info, warn, error or silent (info)`;

const words = process.argv.slice(2);
const command = words.join(' ');

if (words.some((word) => ['--help', '-h', 'help'].includes(word))) {
  console.log(HELP);
} else if (command === 'serve') {
  // This file runs as dist/server/daymark.js.
  await serve({ distDir: fileURLToPath(new URL('..', import.meta.url)), env: process.env });
} else {
  console.error(command ? `Unknown command: ${command}\n\n${HELP}` : HELP);
  process.exitCode = USAGE_ERROR;
}
