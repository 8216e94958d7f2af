import { randomBytes } from 'node:crypto';

import type { Language, ProfileInput, SessionGrant } from '../../src/domain/api.generated';
import { ApiClient } from '../../src/services/api/ApiClient';

import { PASSWORD, type TenderSelector } from './seed';
import { waitUntil } from './waitUntil';

export interface Session extends SessionGrant {
  api: ApiClient;
}

export function generateEmail(): string {
  return `biuro-${randomBytes(3).toString('hex')}@example.com`;
}

/** Saves a profile and waits until the worker has matched it against the open tenders. */
export async function saveProfile({ api }: Session, fields: Partial<ProfileInput>): Promise<void> {
  await api.saveProfile({
    name: 'Nowa Firma',
    description: '',
    keywords: [],
    excludedKeywords: [],
    cpvCodes: [],
    regions: [],
    ...fields,
  });
  await waitUntil('isChecking is false', async () => !(await api.getMatchStatus()).isChecking);
}

/** Access to the dev server's accounts for the scenes of one language. */
export class Accounts {
  readonly publicApi: ApiClient;
  private readonly sessionsByEmail = new Map<string, Promise<Session>>();

  constructor(
    readonly apiUrl: string,
    readonly language: Language,
  ) {
    this.publicApi = this.createApiClient();
  }

  /** Signs in once for each `email`, because the server limits the rate of sign-ins. */
  getSharedSession(email: string): Promise<Session> {
    const session = this.sessionsByEmail.get(email) ?? this.signIn(email);
    this.sessionsByEmail.set(email, session);
    return session;
  }

  async createAccount(email = generateEmail()): Promise<Session> {
    const { language } = this;
    const grant = await this.publicApi.signUp({ email, password: PASSWORD, language });
    return { ...grant, api: this.createApiClient(grant.token) };
  }

  async findTenderId({ email, predicate }: TenderSelector): Promise<string> {
    const { api } = await this.getSharedSession(email);
    const match = (await api.listCurrentMatches()).matches.find(predicate);
    if (!match) throw new Error(`no match of email=${email} satisfies the tender selector`);
    return match.tenderId;
  }

  async explainTender(selector: TenderSelector): Promise<void> {
    const { api } = await this.getSharedSession(selector.email);
    await api.explainTender(await this.findTenderId(selector));
  }

  private async signIn(email: string): Promise<Session> {
    const grant = await this.publicApi.signIn({ email, password: PASSWORD });
    const api = this.createApiClient(grant.token);
    return { ...grant, api, account: await api.changeLanguage({ language: this.language }) };
  }

  private createApiClient(token?: string): ApiClient {
    return new ApiClient(this.apiUrl, {
      getToken: () => token,
      onTokenRefused: () => undefined,
      onReachabilityChange: () => undefined,
    });
  }
}
