import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createSmtpSender } from '../../server/adapters/smtp.ts';
import type { StandIn, Surroundings } from './stand-in.ts';

/** A mail server on loopback that keeps what the real SMTP adapter sends it. */
export async function startMail({ deliveries }: Surroundings): Promise<StandIn<'mail'> & { port: number }> {
  const mailServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, session, done) {
      simpleParser(stream).then(({ text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          deliveries.push({ channel: 'mail', to: address, text, code: /\d{6}/.exec(text)?.[0] });
        }
        done();
      }, done);
    },
  });
  await new Promise<void>((resolve) => mailServer.listen(0, '127.0.0.1', resolve));
  const { port } = mailServer.server.address() as AddressInfo;

  return {
    port,
    ports: {
      mail: createSmtpSender({
        SMTP_HOST: '127.0.0.1',
        SMTP_PORT: port,
        MAIL_FROM: 'codes@expat-social.example',
      }),
    },
    close: () => new Promise((resolve) => mailServer.close(resolve)),
  };
}
