import { jobs } from '@huoyuan/server/features';
import { startScheduler } from '@huoyuan/server/kernel/scheduler';
import { createServer } from 'vite';
import { flagDemoDeals } from './demo/listing/deals';
import { startDemoStream } from './demo/live';
import { hostConfig, proxyTo } from './host-config';
import { devDatabaseUrl, ensureDatabase } from './server/databases';
import { serveDevRoutes } from './server/dev-routes';
import { startDevServer } from './server/dev-server';
import { devMediaDir } from './server/dev-settings';
import { restoreStandIns } from './server/restore-stand-ins';

const HOST = '127.0.0.1';
const port = Number(process.env.PORT ?? 5173);
const publicUrl = `http://${HOST}:${port}`;

function quit(advice: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    console.error(`${advice} (${error.message || error.code})`);
    process.exit(1);
  };
}

await ensureDatabase(devDatabaseUrl).catch(
  quit('Cannot use PostgreSQL: start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST/NAME'),
);

// From here on Ctrl-C waits for the start to finish, so the demo data is never left half-loaded.
const interrupted = new Promise((resolve) => process.on('SIGINT', resolve));

const server = await startDevServer({
  settings: { databaseUrl: devDatabaseUrl, mediaDir: devMediaDir, publicUrl },
  extend: serveDevRoutes,
});
await restoreStandIns(server);

const host = await createServer({
  ...hostConfig(),
  server: {
    host: HOST,
    port,
    strictPort: true,
    proxy: proxyTo(server.url),
    warmup: { clientFiles: ['./phone.tsx'] },
  },
});
await host.listen().catch(quit('Cannot listen: set PORT to a free port'));

if (!(await server.services.db.selectFrom('users').select('id').limit(1).executeTakeFirst())) {
  const { loadDemo } = await import('./demo/load-demo');
  await loadDemo(server);
}
await flagDemoDeals.run(server.services);
const stopScheduler = await startScheduler(server.services, { ...jobs, flagDemoDeals });
const stopDemoStream = startDemoStream(server);

console.log(`Huoyuan is running at ${publicUrl}`);

await interrupted;
await Promise.all([host.close(), stopScheduler(), stopDemoStream()]);
await server.close();
process.exit(0);
