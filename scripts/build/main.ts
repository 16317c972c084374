import { runScript } from '../tools';
import { buildServer } from './server';
import { buildWeb } from './web';

runScript(async () => {
  if (process.argv.includes('--quick-web')) {
    await buildWeb('quick');
    return;
  }
  await buildWeb('release');
  await buildServer();
});
