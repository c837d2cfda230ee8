import { runCommand } from '../apps/server/src/commands/run-command';
import { exportApp } from './export-app';

// Hermes's compiler has no build for Linux on Arm. Gradle and Xcode make the bytecode for a release.
await runCommand(async () => void (await exportApp('phones', ['ios', 'android'], ['--no-bytecode'])));
