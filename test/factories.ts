import { millisecondsInDay } from 'date-fns/constants';

import type * as Api from '../src/domain/api.generated';
import type { EditOperation } from '../src/domain/edits';
import type { StagedTender } from '../src/domain/workspace';

/** Wednesday, 13 January 2027, 10:00 in Warsaw. */
export const NOW = Date.parse('2027-01-13T09:00:00Z');
export const TENDER_ID = 'tender-1';
export const TENDER_TITLE = 'Przebudowa drogi gminnej';
export const ROAD_CPV: Api.CpvEntry = { code: '45233120-6', label: 'Road construction works' };
export const PAVING_CPV: Api.CpvEntry = {
  code: '45233222-1',
  label: 'Paving and asphalting works',
};

export function getTimestampInDays(dayCount: number) {
  return new Date(NOW + dayCount * millisecondsInDay).toISOString();
}

export function buildAccount(overrides: Partial<Api.Account> = {}): Api.Account {
  return {
    id: 'account-1',
    email: 'biuro@example.com',
    emailVerified: false,
    language: 'en',
    hasPassword: true,
    passwordResetAllowedUntil: null,
    ...overrides,
  };
}

export function buildGrant(overrides: Partial<Api.SessionGrant> = {}): Api.SessionGrant {
  return {
    token: 'token-1',
    expiresAt: getTimestampInDays(30),
    account: buildAccount(),
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<Api.Plan> = {}): Api.Plan {
  return {
    name: 'free',
    status: 'active',
    currentPeriodEnd: null,
    dailyMatchLimit: overrides.name === 'standard' ? null : 5,
    isStandardAvailable: true,
    isPushAvailable: true,
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Api.Profile> = {}): Api.Profile {
  return {
    name: 'Drogpol',
    description: '',
    keywords: ['asfalt'],
    excludedKeywords: [],
    cpvCodes: [],
    regions: [],
    smallFirmThresholdPln: 20_000,
    ...overrides,
  };
}

export function buildMatchStatus(overrides: Partial<Api.MatchStatus> = {}): Api.MatchStatus {
  return {
    quotaDate: '2027-01-13',
    visibleCount: 1,
    hiddenCount: 0,
    dailyLimit: 5,
    checkedTenderCount: 1240,
    isChecking: false,
    isRecheckOffered: false,
    ...overrides,
  };
}

export function buildBidSecurity(
  amountPln: number | null,
  coverage: Api.BidSecurity['coverage'] = 'whole_tender',
): Api.BidSecurity {
  return { state: amountPln === null ? 'amount_not_stated' : 'amount_stated', amountPln, coverage };
}

export function buildMatch(overrides: Partial<Api.MatchSummary> = {}): Api.MatchSummary {
  return {
    tenderId: TENDER_ID,
    revision: 1,
    title: TENDER_TITLE,
    authorityName: 'Gmina Zalesie',
    publishedAt: getTimestampInDays(-1),
    deadlineAt: getTimestampInDays(9),
    isCancelled: false,
    valuePln: null,
    bidSecurity: buildBidSecurity(5000),
    questionsDueOn: '2027-01-18',
    bidSecurityDueOn: '2027-01-20',
    score: 80,
    reason: 'Road works are your speciality',
    matchedOn: '2027-01-13',
    ...overrides,
  };
}

export function buildTender(overrides: Partial<Api.TenderDetail> = {}): Api.TenderDetail {
  return {
    ...buildMatch(),
    noticeNumber: '2027/BZP 00000001',
    authorityCity: 'Zalesie',
    voivodeship: 'PL14',
    orderType: 'works',
    procedureType: 'basic_without_negotiation',
    originalDeadlineAt: getTimestampInDays(9),
    currency: 'PLN',
    scope: 'Ułożenie nawierzchni na odcinku 800 m.',
    cpvCodes: [ROAD_CPV],
    criteria: [{ name: 'Cena', weightPct: 100 }],
    lots: [],
    duration: null,
    offerValidity: null,
    performanceBondRequired: false,
    participationConditions: null,
    noticeUrl: 'https://bulletin.example/notices/1',
    procedureUrl: 'https://platform.example/procedures/1',
    changes: [],
    explanation: null,
    ...overrides,
  };
}

export function buildLot(number: number, overrides: Partial<Api.LotDetail> = {}): Api.LotDetail {
  return {
    number,
    title: `Odcinek ${number}`,
    valuePln: null,
    bidSecurityPln: null,
    cpvCodes: [ROAD_CPV],
    criteria: [],
    duration: null,
    ...overrides,
  };
}

export function buildChange(overrides: Partial<Api.ChangeSummary> = {}): Api.ChangeSummary {
  return {
    id: 1,
    tenderId: TENDER_ID,
    kind: 'corrected',
    publishedAt: getTimestampInDays(0),
    previousDeadlineAt: null,
    newDeadlineAt: null,
    lotResults: [],
    ...overrides,
  };
}

export function buildEntry(overrides: Partial<Api.WorkspaceEntry> = {}): Api.WorkspaceEntry {
  return {
    tenderId: TENDER_ID,
    stage: 'considering',
    note: '',
    remindersEnabled: true,
    isDismissed: false,
    isOpened: true,
    lastReadChangeId: 0,
    checklist: [],
    ...overrides,
  };
}

export function buildStagedTender(
  matchOverrides: Partial<Api.MatchSummary> = {},
  entryOverrides: Partial<Api.WorkspaceEntry> = {},
): StagedTender {
  const match = buildMatch(matchOverrides);
  return { match, entry: buildEntry({ tenderId: match.tenderId, ...entryOverrides }) };
}

export function buildEdit(operation: EditOperation, tenderId = TENDER_ID): Api.WorkspaceEdit {
  return { id: crypto.randomUUID(), tenderId, editedAt: getTimestampInDays(0), operation };
}

export function buildExplanation(): Api.TenderExplanation {
  const quotation = { itemNumber: '5.7', text: 'wykaz robót z ostatnich lat' };
  return {
    scope: 'Resurfacing 800 m of road.',
    prepare: [{ key: 'references', text: 'A list of completed works', quotation }],
    risks: [{ key: 'site_visit', text: 'A site visit is mandatory', quotation: null }],
  };
}

export function buildStatistics(overrides: Partial<Api.Statistics> = {}): Api.Statistics {
  return {
    cpvPrefix: '45233',
    cpvLabel: 'Road works',
    periodMonths: 24,
    procedureCount: 12,
    summary: {
      minPricePln: 100_000,
      lowerQuartilePricePln: 250_000,
      medianPricePln: 400_000,
      upperQuartilePricePln: 1_200_000,
      maxPricePln: 1_600_000,
      medianOfferCount: 3.5,
      histogram: [
        { fromPln: 100_000, toPln: 400_000, awardCount: 7 },
        { fromPln: 400_000, toPln: 1_600_000, awardCount: 5 },
      ],
      recentAwards: [
        {
          title: 'Remont ulicy Polnej',
          publishedAt: getTimestampInDays(-30),
          winnerName: 'Bruk-Bud',
          offerCount: 4,
          winningPricePln: 380_000,
        },
      ],
    },
    ...overrides,
  };
}
