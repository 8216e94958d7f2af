import createClient from 'openapi-fetch';

import type { paths, ProfileInput } from '../../../src/domain/api.generated';
import type { EditOperation } from '../../../src/domain/edits';

import { PASSWORD } from './fixtures';
import { fetchDirectly } from './network';
import { server } from './server';

function getData<Data>({ data, error }: { data?: Data; error?: unknown }) {
  if (error) throw new Error(`request failed with error=${JSON.stringify(error)}`);
  return data as Data;
}

/** A second session of an account. It calls the API directly and is always online. */
export class OtherPhone {
  private readonly http = createClient<paths>({ baseUrl: server.apiUrl, fetch: fetchDirectly });

  async signUp(email: string) {
    const body = { email, password: PASSWORD, language: 'en' } as const;
    const { token } = getData(await this.http.POST('/auth/signup', { body }));
    this.http.use({
      onRequest: ({ request }) => request.headers.set('Authorization', `Bearer ${token}`),
    });
  }

  async changePassword(newPassword: string) {
    const body = { currentPassword: PASSWORD, newPassword };
    getData(await this.http.PUT('/account/password', { body }));
  }

  async getProfile() {
    return getData(await this.http.GET('/profile'));
  }

  async saveProfile(body: ProfileInput) {
    getData(await this.http.PUT('/profile', { body }));
  }

  async getMatchStatus() {
    return getData(await this.http.GET('/matches/status'));
  }

  async listMatches() {
    return getData(await this.http.GET('/matches')).matches;
  }

  async getTender(title: string) {
    const path = { tender_id: await this.getTenderId(title) };
    return getData(await this.http.GET('/tenders/{tender_id}', { params: { path } }));
  }

  async getWorkspaceEntry(title: string) {
    const tenderId = await this.getTenderId(title);
    return getData(await this.http.GET('/workspace')).find((entry) => entry.tenderId === tenderId);
  }

  async editTender(title: string, operation: EditOperation) {
    await this.sendEdit(await this.getTenderId(title), operation);
  }

  async stageAllMatches() {
    for (const { tenderId } of await this.listMatches()) {
      await this.sendEdit(tenderId, { type: 'set_stage', stage: 'considering' });
    }
  }

  private async sendEdit(tenderId: string, operation: EditOperation) {
    const edit = {
      id: crypto.randomUUID(),
      tenderId,
      editedAt: new Date().toISOString(),
      operation,
    };
    getData(await this.http.POST('/workspace/edits', { body: { edits: [edit] } }));
  }

  private async getTenderId(title: string) {
    const match = (await this.listMatches()).find((candidate) => candidate.title === title);
    if (!match) throw new Error(`no match has title=${title}`);
    return match.tenderId;
  }
}
