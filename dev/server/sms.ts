import type { StandIn, Surroundings } from './stand-in.ts';

export function startSms({ deliveries }: Surroundings): StandIn<'sms'> {
  return {
    ports: {
      sms: {
        sendCode({ to, code }) {
          deliveries.push({ channel: 'sms', to, text: code, code });
          return Promise.resolve();
        },
      },
    },
  };
}
