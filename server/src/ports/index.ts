import type { Clock } from './clock.ts';
import type { ErrorReporter } from './error-reporter.ts';
import type { MailSender } from './mail.ts';
import type { PaymentProvider } from './payments.ts';
import type { PushSender } from './push.ts';
import type { SmsSender } from './sms.ts';
import type { Translator } from './translator.ts';

/** The outside world, handed in by an entry point. The app offers only the optional services that are present. */
export interface Ports {
  clock: Clock;
  mail: MailSender;
  sms?: SmsSender;
  payments?: PaymentProvider;
  push?: PushSender;
  translator?: Translator;
  errorReporter?: ErrorReporter;
}
