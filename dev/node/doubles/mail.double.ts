import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback, LOOPBACK_HOST } from '../support/loopback.ts';
import type { DoubleContext, RunningDouble } from './startDoubles.ts';

type ReceivedMail = { recipients: string[]; source: string };

/** Accepts every mail. `GET <MAIL_INBOX_URL>` returns all of them as JSON, oldest first. */
export async function startDouble({ printLine }: DoubleContext): Promise<RunningDouble> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      text(stream).then((source) => {
        const recipients = session.envelope.rcptTo.map((recipient) => recipient.address);
        mails.push({ recipients, source });
        printLine(`Mail to ${recipients.join(', ')}:\n${source}`);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => printLine(`SMTP connection failed: ${error.message}`));
  const inboxServer = createServer((_request, response) =>
    response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(mails)),
  );

  return {
    environment: {
      SMTP_URL: `smtp://${LOOPBACK_HOST}:${await listenOnLoopback(smtpServer.server)}`,
      MAIL_INBOX_URL: `http://${LOOPBACK_HOST}:${await listenOnLoopback(inboxServer)}`,
    },
    async stop() {
      inboxServer.close();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
