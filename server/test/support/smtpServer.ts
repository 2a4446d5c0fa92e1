import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

/** Starts a loopback SMTP server that refuses the addresses at `refused.example`. */
export async function startSmtpServer() {
  const messages: { recipient?: string; content: string }[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith('@refused.example') ? new Error(`No mailbox ${address}`) : null);
    },
    async onData(stream, { envelope }, callback) {
      messages.push({ recipient: envelope.rcptTo[0]?.address, content: await text(stream) });
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

  return { url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`, messages };
}
