import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback, LOOPBACK_HOST } from '../loopback';
import { createInbox, type Catcher } from './inbox';

/** Starts an SMTP server that keeps every message in memory and delivers none. */
export async function startMailCatcher(): Promise<Catcher> {
  const { inbox, addMessage } = createInbox();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          addMessage({ recipient: address, subject, text });
        }
        callback();
      }, callback);
    },
  });
  // A client that disconnects mid-session emits "error", which would otherwise end the process.
  smtpServer.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));

  const port = await listenOnLoopback(smtpServer.server);
  return {
    ...inbox,
    url: `smtp://${LOOPBACK_HOST}:${port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
