import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { launchChromium } from '../launchChromium';

import { captureScene } from './captureScene';
import type { Options } from './options';
import { openPhonePage } from './phonePage';
import type { RunContext, Scene, SceneSet } from './scene';

const WORKER_MAX_COUNT = 8;

type NumberedScene = Scene & { number: number };

/** Numbers the scenes before filtering them, so that `--only` does not change a file's name. */
export function selectScenes({ scenes, firstNumber }: SceneSet, pattern: RegExp): NumberedScene[] {
  const selectedScenes = scenes
    .map((scene, index) => ({ ...scene, number: firstNumber + index }))
    .filter(({ name }) => pattern.test(name));
  if (selectedScenes.length === 0) throw new Error(`--only ${pattern.source} matches no scene`);
  return selectedScenes;
}

/** An earlier run's images of the scene can have another number or more pages. */
async function replaceImages(
  directory: string,
  { name, number }: NumberedScene,
  images: Buffer[],
): Promise<void> {
  await mkdir(directory, { recursive: true });
  const fileNamePattern = new RegExp(`^\\d+-${name}(_page\\d+)?\\.png$`);
  for (const fileName of await readdir(directory)) {
    if (fileNamePattern.test(fileName)) await rm(path.join(directory, fileName));
  }
  for (const [index, image] of images.entries()) {
    const suffix = index === 0 ? '' : `_page${index + 1}`;
    const fileName = `${String(number).padStart(3, '0')}-${name}${suffix}.png`;
    await writeFile(path.join(directory, fileName), image);
  }
}

/** Writes the images of `scenes` in one language, and returns the labels of those that failed. */
export async function runScenes(
  context: RunContext,
  scenes: NumberedScene[],
  { sizes, outputDirectory }: Options,
): Promise<string[]> {
  const browser = await launchChromium();
  const sharedIterator = scenes.values();
  const failedLabels: string[] = [];

  async function runWorker(): Promise<void> {
    const phonePage = await openPhonePage(browser, context);
    for (const scene of sharedIterator) {
      const label = `${context.language}/${scene.name}`;
      try {
        for (const { size, images } of await captureScene(phonePage, context, scene, sizes)) {
          const directoryName = `${context.language}-${size.width}x${size.height}`;
          await replaceImages(path.join(outputDirectory, directoryName), scene, images);
        }
        console.log(`ok     ${label}`);
      } catch (error) {
        failedLabels.push(label);
        console.error(`FAILED ${label}\n${error}`);
      }
    }
  }

  const workerCount = Math.min(availableParallelism(), WORKER_MAX_COUNT);
  await Promise.all(Array.from({ length: workerCount }, runWorker));
  await browser.close();
  return failedLabels;
}
