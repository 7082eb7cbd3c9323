import { exportWeb, installPackages } from './tools.mjs';

installPackages();
exportWeb(process.argv[2]);
