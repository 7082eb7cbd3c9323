#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

const HOST = '127.0.0.1';
const USAGE = `Serves the browser preview of Lives on ${HOST}.
Usage: lives [--port 8080] [--dir <a web export>]`;

const fail = (message) => {
  console.error(message);
  process.exit(1);
};

const readOptions = () => {
  try {
    return parseArgs({
      options: {
        port: { type: 'string', default: '8080' },
        dir: {
          type: 'string',
          default: fileURLToPath(new URL('../dist', import.meta.url)),
        },
        help: { type: 'boolean', short: 'h' },
      },
    }).values;
  } catch (error) {
    return fail(`${error.message}\n${USAGE}`);
  }
};

const { port, dir, help } = readOptions();
if (help) {
  console.log(USAGE);
  process.exit();
}
if (!/^\d+$/.test(port) || port > 65535)
  fail(`The port must be a number from 0 to 65535, not "${port}".`);
if (!existsSync(path.join(dir, 'index.html')))
  fail(`There is no web export in ${dir}. Run "npm run build:web".`);

const server = createServer(sirv(dir, { etag: true }));
server.on('error', (error) =>
  fail(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is in use. Choose another with --port.`
      : error.message
  )
);
server.listen(Number(port), HOST, () =>
  console.log(`Lives is at http://${HOST}:${server.address().port}`)
);
