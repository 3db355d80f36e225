import type { BrowserContext, ConsoleMessage } from '@playwright/test';
import { isLoopbackUrl } from '@/server/settings';

/** Chromium logs every failed request, including the refusals and outages that the app handles. */
function isHandledRequestFailure(message: ConsoleMessage, apiUrl: string) {
  return (
    message.location().url.startsWith(apiUrl) &&
    message.text().startsWith('Failed to load resource') &&
    !message.text().includes('status of 500')
  );
}

/** Appends console errors, uncaught errors and non-loopback requests in `context` to `problems`. */
export async function monitorContext(context: BrowserContext, apiUrl: string, problems: string[]) {
  context.on('console', (message) => {
    if (message.type() === 'error' && !isHandledRequestFailure(message, apiUrl)) {
      problems.push(`Console error: ${message.text()} (${message.location().url})`);
    }
  });
  context.on('weberror', (webError) => problems.push(`Uncaught ${webError.error().stack}`));
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.hostname && !isLoopbackUrl(url)) problems.push(`Request beyond loopback: ${url}`);
  });

  // Leaves Metro's sockets unconnected, so that saving a file does not reload a running test.
  await context.routeWebSocket(/.*/, () => {});
}
