#!/usr/bin/env node
import { program } from 'commander';
import { startDemo } from './demo';
import { readConfig } from './platform/config';
import { startServer } from './start';

function stopOnSignal(server: { stop(): Promise<void> }): void {
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
}

program.name('pfd').description('The client portal of a financial planning firm');

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => {
    const server = await startServer(readConfig(process.env));
    stopOnSignal(server);
    console.log(`Serving on ${server.url}`);
  });

program
  .command('demo')
  .description('serve an invented firm from a store of its own')
  .action(async () => {
    const demo = await startDemo(process.env);
    stopOnSignal(demo);
    console.log(demo.welcome);
  });

await program.parseAsync();
