/**
 * Writes `<output>/<language>-<width>x<height>/<number>-<scene>.png` for each scene in `scenes/`.
 *
 * npm run screenshots -- [--only PATTERN] [--language pl|en]... [--size 430x932]...
 *                        [--output DIRECTORY] [--recordings DIRECTORY]
 */
import { Accounts } from './Accounts';
import { DevServer } from './DevServer';
import { parseOptions } from './options';
import { runScenes, selectScenes } from './runScenes';
import { loadRecordedSceneSet } from './scenes/recordings';
import { sampleSceneSet } from './scenes/samples';
import { exportWebBuild, serveWebBuild } from './webBuild';

async function main(): Promise<void> {
  const options = parseOptions();
  const { recordingsDirectory } = options;
  const sceneSet = recordingsDirectory ? loadRecordedSceneSet(recordingsDirectory) : sampleSceneSet;
  const scenes = selectScenes(sceneSet, options.scenePattern);

  const server = new DevServer(recordingsDirectory);
  const failedLabels: string[] = [];
  try {
    const [apiUrl, webUrl] = await Promise.all([
      server.waitForApiUrl(),
      exportWebBuild().then(serveWebBuild),
    ]);
    for (const language of options.languages) {
      const context = { language, webUrl, server, accounts: new Accounts(apiUrl, language) };
      await sceneSet.prepareAccounts(context);
      failedLabels.push(...(await runScenes(context, scenes, options)));
    }
  } finally {
    await server.stopProcess();
  }
  if (failedLabels.length > 0) throw new Error(`Failed scenes: ${failedLabels.join(', ')}`);
  console.log(`Wrote the images to ${options.outputDirectory}`);
}

// A signal's default action would skip the `exit` listeners, which stop the child processes.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
