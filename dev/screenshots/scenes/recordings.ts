import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import {
  CPV_CODE_MAX_COUNT,
  DESCRIPTION_MAX_LENGTH,
} from '../../../src/domain/inputLimits.generated';
import { saveProfile } from '../Accounts';
import type { RunContext, Scene, SceneSet, Step } from '../scene';
import type { TenderSelector } from '../seed';
import { tapControl, tapTarget } from '../steps/input';
import { openSharedAccount, openTender } from '../steps/launch';
import { findFirstMatch, findLiteralText, findText } from '../targets';

/** The fields of the bulletin's record that the scenes need. */
interface ContractRecord {
  bzpNumber: string;
  orderObject: string;
  cpvCode: string;
  htmlBody: string;
}

function readContractRecords(directory: string): ContractRecord[] {
  const content = gunzipSync(readFileSync(path.join(directory, 'ContractNotice.jsonl.gz')));
  return content
    .toString()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

function listCpvCodes({ cpvCode }: ContractRecord): string[] {
  return [...new Set(cpvCode.match(/\d{8}-\d/g))];
}

/** Item 4.2.2, the description, occurs once for each lot. */
function countLots({ htmlBody }: ContractRecord): number {
  return htmlBody.split('4.2.2.)').length - 1;
}

function findMaximum(
  records: ContractRecord[],
  getSize: (record: ContractRecord) => number,
): ContractRecord {
  return records.reduce((largest, record) =>
    getSize(record) > getSize(largest) ? record : largest,
  );
}

function selectTender(
  name: string,
  record: ContractRecord,
  { language }: RunContext,
): TenderSelector {
  const tenderId = record.bzpNumber.replace(/[/\s]+/g, '-');
  return {
    email: `${name}-${language}@example.com`,
    predicate: (match) => match.tenderId === tenderId,
  };
}

/** The API serves a tender only to an account that it matches, so the profile is derived from it. */
async function createMatchingAccount(
  name: string,
  record: ContractRecord,
  context: RunContext,
): Promise<void> {
  const selector = selectTender(name, record, context);
  const session = await context.accounts.createAccount(selector.email);
  await context.server.activateStandardPlan(selector.email);
  const description = record.orderObject.slice(0, DESCRIPTION_MAX_LENGTH);
  const { keywords } = await session.api.suggestProfile({ sentence: description });
  const cpvCodes = listCpvCodes(record).slice(0, CPV_CODE_MAX_COUNT);
  await saveProfile(session, { description, keywords, cpvCodes });
  await context.accounts.explainTender(selector);
}

function createTenderScenes(name: string, record: ContractRecord): Scene[] {
  const tenderSteps: Step[] = [
    (context) => openTender(selectTender(name, record, context))(context),
  ];
  const scenes: Scene[] = [
    {
      name: `recorded-${name}`,
      steps: tenderSteps,
      expected: findText('tender.criteria'),
      maxPageCount: 9,
    },
    {
      name: `recorded-${name}-explanation`,
      steps: [...tenderSteps, tapControl('tender.explain')],
      expected: findText('explanation.risks'),
      maxPageCount: 7,
    },
  ];
  if (countLots(record) > 1) {
    scenes.push({
      name: `recorded-${name}-lots`,
      steps: [...tenderSteps, tapControl('lots.showAll')],
      expected: findLiteralText(/^\d{8}-\d$/),
      maxPageCount: 3,
    });
  }
  if (name === 'most-cpv-codes') {
    scenes.push({
      name: `recorded-${name}-expanded`,
      steps: [...tenderSteps, tapControl('common.showMore')],
      expected: findText('common.showLess'),
    });
  }
  return scenes;
}

/** Returns the scenes of the seeded road firm and of the largest notices in `directory`. */
export function loadRecordedSceneSet(directory: string): SceneSet {
  const records = readContractRecords(directory);
  const namedRecords = Object.entries({
    'longest-title': findMaximum(records, ({ orderObject }) => orderObject.length),
    'most-lots': findMaximum(records, countLots),
    'most-cpv-codes': findMaximum(records, (record) => listCpvCodes(record).length),
  });
  return {
    firstNumber: 901,
    scenes: [
      {
        name: 'recorded-matches',
        steps: [openSharedAccount()],
        expected: findFirstMatch(),
        maxPageCount: 4,
      },
      {
        name: 'recorded-statistics',
        steps: [openSharedAccount(), tapTarget(findFirstMatch()), tapControl('statistics.link')],
        expected: findLiteralText(/CPV\s\d{5}/),
        maxPageCount: 3,
      },
      ...namedRecords.flatMap(([name, record]) => createTenderScenes(name, record)),
    ],
    async prepareAccounts(context) {
      for (const [name, record] of namedRecords) await createMatchingAccount(name, record, context);
    },
  };
}
