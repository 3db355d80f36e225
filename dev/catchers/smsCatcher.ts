import { createServer } from 'node:http';
import { closeHttpServer, listenOnLoopback, LOOPBACK_HOST } from '../loopback';
import { createInbox, type Catcher } from './inbox';

const UCS2_CODING = '2';

/** Starts a gateway that speaks Kannel's `sendsms` protocol and keeps every message in memory. */
export async function startSmsCatcher(): Promise<Catcher> {
  const { inbox, addMessage } = createInbox();
  const server = createServer((request, response) => {
    const { searchParams } = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`);
    const recipient = searchParams.get('to');
    const text = searchParams.get('text');
    if (!recipient || !text) {
      response.writeHead(400).end('Missing "to" or "text", rejected');
      return;
    }
    // Like Kannel, replace non-ASCII characters unless the request asks for Unicode.
    const isUnicode =
      searchParams.get('coding') === UCS2_CODING && searchParams.get('charset') === 'UTF-8';
    addMessage({ recipient, text: isUnicode ? text : text.replace(/[^\0-\x7f]/g, '?') });
    response.writeHead(202).end('0: Accepted for delivery');
  });

  const port = await listenOnLoopback(server);
  return {
    ...inbox,
    url: `http://${LOOPBACK_HOST}:${port}/cgi-bin/sendsms?username=dev&password=dev`,
    close: () => closeHttpServer(server),
  };
}
