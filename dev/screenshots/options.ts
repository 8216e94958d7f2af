import path from 'node:path';
import { parseArgs } from 'node:util';

import type { ViewportSize } from 'playwright-core';

import type { Language } from '../../src/domain/api.generated';

export interface Options {
  scenePattern: RegExp;
  languages: Language[];
  sizes: ViewportSize[];
  outputDirectory: string;
  recordingsDirectory: string | undefined;
}

function parseLanguage(text: string): Language {
  if (text !== 'pl' && text !== 'en') throw new Error(`--language must be pl or en, got ${text}`);
  return text;
}

function parseSize(text: string): ViewportSize {
  const match = /^([1-9]\d*)[x×]([1-9]\d*)$/i.exec(text);
  if (!match) throw new Error(`--size must be WIDTHxHEIGHT, such as 430x932, got ${text}`);
  return { width: Number(match[1]), height: Number(match[2]) };
}

export function parseOptions(): Options {
  const { values } = parseArgs({
    options: {
      only: { type: 'string', default: '' },
      language: { type: 'string', multiple: true, default: ['pl', 'en'] },
      size: { type: 'string', multiple: true, default: ['390x844', '320x568'] },
      output: { type: 'string', default: 'screenshots' },
      recordings: { type: 'string' },
    },
  });
  return {
    scenePattern: new RegExp(values.only),
    languages: values.language.map(parseLanguage),
    sizes: values.size.map(parseSize),
    outputDirectory: path.resolve(values.output),
    recordingsDirectory: values.recordings && path.resolve(values.recordings),
  };
}
