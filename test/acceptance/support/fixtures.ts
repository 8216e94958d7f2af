import type { ProfileInput } from '../../../src/domain/api.generated';

import type { ContractDraft } from './server';

export const EMAIL = 'drobex@example.com';
export const PASSWORD = 'asfalt-i-bruk';
export const NOTE = 'Ask about the kerbs';

export const ROAD_PROFILE: ProfileInput = {
  name: 'Drobex',
  description: '',
  keywords: ['droga', 'chodnik'],
  excludedKeywords: [],
  cpvCodes: ['45233120-6'],
  regions: [],
};

/** Its deadline is a Thursday, 10 days after `START_TIME`. */
export const ROAD: ContractDraft = {
  title: 'Przebudowa drogi gminnej w Zalesiu',
  deadlineAt: '2027-05-20T10:00:00+02:00',
  bidSecurityPln: 5000,
};

export const ROAD_REMINDER_TIMES = ['13 May 09:00', '17 May 09:00', '19 May 09:00'];

export const PAVEMENT: ContractDraft = {
  title: 'Budowa chodnika przy ulicy Szkolnej',
  deadlineAt: '2027-06-08T11:00:00+02:00',
};

export function createRoadContracts(count: number): ContractDraft[] {
  return Array.from({ length: count }, (_, index) => ({
    ...ROAD,
    title: `Przebudowa drogi gminnej nr ${index + 1}`,
  }));
}
