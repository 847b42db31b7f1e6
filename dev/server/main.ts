import { runWithDevApi, waitForStopSignal } from './run-dev-api.ts';

await runWithDevApi({ host: '127.0.0.1' }, waitForStopSignal);
