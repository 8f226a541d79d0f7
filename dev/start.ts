import { spawnExpo } from './expo-cli';

const server = spawnExpo(['start', '--web', '--localhost', ...process.argv.slice(2)], {
  stdio: 'inherit',
});
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
process.on('SIGTERM', () => server.kill());
