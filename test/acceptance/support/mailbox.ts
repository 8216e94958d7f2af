import { runInNewContext } from 'node:vm';

import { fetchDirectly } from './network';
import { server } from './server';

function extractText(text: string, pattern: RegExp) {
  const match = pattern.exec(text);
  if (!match) throw new Error(`pattern=${pattern} does not match text=${text}`);
  return match[1];
}

/** Runs the landing page's script with the globals of a phone's browser that it reads. */
function getRedirectUrl(page: string, pageUrl: URL): string {
  const appLink = extractText(page, /<a [^>]*href="([^"]+)"/);
  const location = { hash: pageUrl.hash, assign: jest.fn() };
  runInNewContext(extractText(page, /<script[^>]*>(.*)<\/script>/s), {
    URLSearchParams,
    location,
    document: { getElementById: () => ({ getAttribute: () => appLink }) },
    matchMedia: () => ({ matches: true }),
    addEventListener: () => undefined,
  });
  return location.assign.mock.lastCall[0];
}

/** Opens the link in the latest message to `email`, and returns the deep link that its page opens. */
export async function followMailedLink(email: string) {
  const message = (await server.listMessages()).findLast(({ recipient }) => recipient === email);
  const pageUrl = new URL(extractText(message?.text ?? '', new RegExp(`(${server.apiUrl}/\\S+)`)));
  return getRedirectUrl(await (await fetchDirectly(pageUrl.href)).text(), pageUrl);
}
