import { once } from 'node:events';
import { getCACertificates, setDefaultCACertificates } from 'node:tls';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpSender } from '../../../server/adapters/smtp.ts';
import { startHttpStub } from '../../support/http-stub.ts';
import { createLoopbackCertificate } from '../../support/tls.ts';

const mail = { to: 'emma@test.example', subject: 'Subject', text: 'Text' };
const credentials = { SMTP_USER: 'user', SMTP_PASSWORD: 'password' };
const baseSettings = { SMTP_HOST: '127.0.0.1', MAIL_FROM: 'codes@test.example' };

async function startSmtpServer(options) {
  const logins = [];
  const server = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username }, { secure }, done) {
      logins.push({ username, secure });
      done(null, { user: username });
    },
    onData: (stream, _session, done) => stream.resume().on('end', done),
    ...options,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return { logins, settings: { ...baseSettings, SMTP_PORT: server.server.address().port } };
}

test('credentials are sent after STARTTLS', async () => {
  const certificate = await createLoopbackCertificate();
  const defaultCertificates = getCACertificates();
  setDefaultCACertificates([certificate.cert]);
  onTestFinished(() => setDefaultCACertificates(defaultCertificates));
  const { settings, logins } = await startSmtpServer(certificate);

  await createSmtpSender({ ...settings, ...credentials }).send(mail);

  expect(logins).toEqual([{ username: 'user', secure: true }]);
});

test('credentials are not sent to a server without STARTTLS', async () => {
  const { settings, logins } = await startSmtpServer({ disabledCommands: ['STARTTLS'] });

  await expect(createSmtpSender({ ...settings, ...credentials }).send(mail)).rejects.toMatchObject({
    code: 'ETLS',
  });
  expect(logins).toEqual([]);
});

test('a rejected recipient fails the send', async () => {
  const { settings } = await startSmtpServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    onRcptTo: (_address, _session, done) => done(new Error('No such mailbox')),
  });

  await expect(createSmtpSender(settings).send(mail)).rejects.toMatchObject({ code: 'EENVELOPE' });
});

test('a server that sends no greeting times out', async () => {
  const { port } = await startHttpStub(() => undefined);

  await expect(createSmtpSender({ ...baseSettings, SMTP_PORT: port }, 100).send(mail)).rejects.toMatchObject({
    code: 'ETIMEDOUT',
  });
});
