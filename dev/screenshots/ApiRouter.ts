import type { Page, Route } from 'playwright-core';

import type { paths } from '../../src/domain/api.generated';

import { API_PATH } from './webBuild';

export type Endpoint = `${'GET' | 'POST' | 'PUT' | 'DELETE'} ${keyof paths}`;

type RouteHandler = (route: Route) => Promise<void>;

/** Forwards a page's API requests to the dev server, except those that a scene overrides. */
export class ApiRouter {
  pendingRequestCount = 0;
  isOffline = false;
  private readonly handlers = new Map<string, RouteHandler>();

  constructor(private readonly apiUrl: string) {}

  async attachToPage(page: Page, onError: (error: unknown) => void): Promise<void> {
    await page.route(`${API_PATH}/**`, async (route) => {
      this.pendingRequestCount += 1;
      await this.handleRequest(route).catch(onError);
      this.pendingRequestCount -= 1;
    });
  }

  /** The first override of an endpoint takes precedence over later ones. */
  overrideEndpoint(endpoint: Endpoint, handler: RouteHandler): void {
    if (!this.handlers.has(endpoint)) this.handlers.set(endpoint, handler);
  }

  transformResponse<Body>(endpoint: Endpoint, transform: (body: Body) => unknown): void {
    this.overrideEndpoint(endpoint, async (route) => {
      const response = await route.fetch({ url: this.getServerUrl(route).href });
      await route.fulfill({ json: transform(await response.json()) });
    });
  }

  private async handleRequest(route: Route): Promise<void> {
    if (this.isOffline) return route.abort('internetdisconnected');
    const url = this.getServerUrl(route);
    const pathTemplate = url.pathname.replace(/^\/tenders\/[^/]+/, '/tenders/{tender_id}');
    const handler = this.handlers.get(`${route.request().method()} ${pathTemplate}`);
    if (handler) return handler(route);
    return route.fulfill({ response: await route.fetch({ url: url.href }) });
  }

  private getServerUrl(route: Route): URL {
    const { pathname, search } = new URL(route.request().url());
    return new URL(this.apiUrl + pathname.slice(API_PATH.length) + search);
  }
}
