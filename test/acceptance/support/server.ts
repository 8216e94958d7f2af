/** The client of `server/tests/acceptance_server`. */
import { once } from 'node:events';

import NodeWebSocket from 'ws';

import type { LotOutcome, PlanName } from '../../../src/domain/api.generated';

import { fetchDirectly } from './network';

/** Fields of the classes in `server/dev/notices/drafts.py`. The defaults describe road works. */
export interface ContractDraft {
  title: string;
  [field: string]: unknown;
}

interface ResultLotDraft {
  outcome?: LotOutcome;
  offerCount?: number;
  winningPricePln?: number;
  winnerName?: string;
}

interface Publication {
  contracts: ContractDraft[];
  corrections: { contract: ContractDraft; newDeadlineAt: string }[];
  results: { contract: ContractDraft; lots?: ResultLotDraft[] }[];
}

class TestServer {
  apiUrl = '';
  private controlUrl = '';
  private launcherSocket?: NodeWebSocket;

  async startInstance(startTime: string) {
    const workerIndex = Number(process.env.JEST_WORKER_ID) - 1;
    const launcherUrl = process.env.LAUNCHER_URLS?.split(',')[workerIndex];
    this.launcherSocket = new NodeWebSocket(
      `${launcherUrl}/?start_time=${encodeURIComponent(startTime)}`,
    );
    const [message] = await once(this.launcherSocket, 'message');
    const { apiUrl, controlUrl } = JSON.parse(String(message));
    this.apiUrl = apiUrl;
    this.controlUrl = controlUrl;
  }

  stopInstance() {
    this.launcherSocket?.close();
  }

  /** Publishes notices in the bulletin stand-in and runs the daily job. */
  publishNotices(publication: Partial<Publication>) {
    return this.sendCommand<Publication>('/publications', publication);
  }

  /** Returns the contract with its notice number, to which corrections and results refer. */
  async publishContract(contract: ContractDraft) {
    return (await this.publishNotices({ contracts: [contract] })).contracts[0];
  }

  moveDeadline(contract: ContractDraft, newDeadlineAt: string) {
    return this.publishNotices({ corrections: [{ contract, newDeadlineAt }] });
  }

  publishResult(contract: ContractDraft, lot: ResultLotDraft) {
    return this.publishNotices({ results: [{ contract, lots: [lot] }] });
  }

  runDailyJob() {
    return this.publishNotices({});
  }

  /** Changes the plan on the website and has the server read it. */
  setPlan(email: string, plan: PlanName) {
    return this.sendCommand('/plans', { email, plan });
  }

  /** Activates Standard on the website, which does not notify the server. */
  activateSubscription(email: string) {
    return this.sendCommand('/subscriptions', { email });
  }

  setAiAvailability(isAvailable: boolean) {
    return this.sendCommand('/ai-availability', { isAvailable });
  }

  setClock(time: string) {
    return this.sendCommand('/clock', { time });
  }

  listMessages() {
    return this.fetchJson<{ recipient: string; text: string }[]>('/messages');
  }

  listPushTexts() {
    return this.fetchJson<string[]>('/pushes');
  }

  /** Returns the number of rows that belong to any account, by table. */
  countAccountRows() {
    return this.fetchJson<Record<string, number>>('/row-counts');
  }

  private sendCommand<Reply>(path: string, body: object) {
    return this.fetchJson<Reply>(path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
  }

  private async fetchJson<Reply>(path: string, init?: RequestInit): Promise<Reply> {
    const response = await fetchDirectly(this.controlUrl + path, init);
    const body = await response.text();
    if (!response.ok) throw new Error(`path=${path} returned status=${response.status}: ${body}`);
    return JSON.parse(body);
  }
}

export const server = new TestServer();
