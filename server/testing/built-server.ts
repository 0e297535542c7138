import { createInstallation } from './installation';
import { FROM_BUILD, type ServerProcess, spawnServer } from './server-process';

/** Runs `work` against the built server on an empty installation, and removes both afterwards. */
export async function withBuiltServer<Result>(
  work: (server: ServerProcess, settings: Record<string, string>) => Promise<Result>,
  postgresUrl?: string | null,
): Promise<Result> {
  const installation = await createInstallation(postgresUrl);
  try {
    const server = await spawnServer(installation.settings, [...FROM_BUILD, 'serve']);
    return await work(server, installation.settings).finally(() => server.stop());
  } finally {
    await installation.remove();
  }
}
