import { readSettings } from './settings';
import { startServer } from './startServer';

async function main() {
  const settings = readSettings(process.env);
  // The listeners stay, because under npm one Ctrl-C arrives twice.
  const askedToStop = new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  const server = await startServer(settings, process.stdout);
  await askedToStop;
  await server.stop();
}

main().catch((error: NodeJS.ErrnoException) => {
  // A refused connection to a name with several addresses has a code and no message.
  console.error(`The purchase server can't run:\n${error.message || error.code}`);
  process.exit(1);
});
