import { runCommand } from '../apps/server/src/commands/run-command';
import { exportApp } from './export-app';

const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

await runCommand(async () => {
  await exportApp('phones', ['ios', 'android'], hasCompiler ? [] : ['--no-bytecode']);
  if (!hasCompiler) console.log('Hermes has no compiler for Linux on Arm, so the bundles were left as JavaScript.');
});
