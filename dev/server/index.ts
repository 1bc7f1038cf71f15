import { exitWithAdvice } from './advice';
import { freePort } from './ports';
import { startDevServer } from './start';

await freePort('PORT', 3000).then(startDevServer).catch(exitWithAdvice);
