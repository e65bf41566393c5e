import { systemClock } from './adapters/system-clock';
import { runServer } from './production/run-server';

await runServer(process.env, systemClock);
