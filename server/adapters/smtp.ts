import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { MailSender } from '../src/ports/mail.ts';

export const smtpSettings = z.object({
  SMTP_HOST: z.string(),
  SMTP_PORT: z.coerce.number().int().min(1).max(65535).default(587),
  SMTP_USER: z.string().optional(),
  SMTP_PASSWORD: z.string().optional(),
  MAIL_FROM: z.string(),
});

/** `timeoutMs` replaces nodemailer's defaults of up to ten minutes, because a sign-in request waits for the send. */
export function createSmtpSender(settings: z.infer<typeof smtpSettings>, timeoutMs = 10_000): MailSender {
  const auth = settings.SMTP_USER ? { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD } : undefined;
  const transport = createTransport({
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    secure: settings.SMTP_PORT === 465,
    auth,
    // Without this, a server that offers no STARTTLS gets the password in clear.
    requireTLS: auth !== undefined,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: settings.MAIL_FROM });
    },
  };
}
