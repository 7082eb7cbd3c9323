import { exportWeb, installPackages } from './tools.mjs';

// npm runs "prepare" after every install, but only a package needs the export.
const command = process.env.npm_command;
const installingFromGit = process.env._PACOTE_NO_PREPARE_ !== undefined;

if (command === 'pack') installPackages();
if (command === 'pack' || installingFromGit) exportWeb();
