// Builds the web export, then runs a TypeScript script that drives it.
import { installChromium } from './install-chromium.mjs';
import { exportWeb, installPackages, run } from './tools.mjs';

installPackages();
installChromium();
exportWeb();
run('tsx', ...process.argv.slice(2));
