import { installPackages, run } from './tools.mjs';

installPackages();
run('expo', 'start', '--web', ...process.argv.slice(2));
