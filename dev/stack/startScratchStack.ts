import {checkServerPrerequisites} from './prerequisites';
import {startPreview, type BuildMode} from './startPreview';
import {startScratchServer} from './startScratchServer';

export interface StackAddresses {
  previewUrl: string;
  apiUrl: string;
  databaseUrl: string;
}

export interface ScratchStack extends StackAddresses {
  stop(): Promise<void>;
}

/** Starts a server, a database and a preview that nothing else on the machine shares. */
export async function startScratchStack(
  mode: BuildMode,
): Promise<ScratchStack> {
  await checkServerPrerequisites();
  const server = await startScratchServer();
  try {
    const preview = await startPreview(mode, server.url);
    return {
      previewUrl: preview.url,
      apiUrl: server.url,
      databaseUrl: server.databaseUrl,
      async stop() {
        await Promise.all([preview.stop(), server.stop()]);
      },
    };
  } catch (error) {
    await server.stop();
    throw error;
  }
}
