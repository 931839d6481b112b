import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { loadConfiguration, optionalSchemas, requiredSchemas } from '../../../server/configuration.ts';

const minimalEnvironment = {
  DATABASE_URL: 'postgresql:///unused',
  TOKEN_SECRET: '0123456789abcdef0123456789abcdef',
  MEDIA_DIR: 'media',
  SMTP_HOST: '127.0.0.1',
  MAIL_FROM: 'codes@test.example',
};

test('with only the required settings, no optional provider is created', async () => {
  const { ports } = await loadConfiguration(minimalEnvironment);

  expect(Object.keys(ports).filter((name) => ports[name])).toEqual(['clock', 'mail']);
});

test('missing, weak and half-configured settings are listed in one error', async () => {
  const environment = {
    ...minimalEnvironment,
    MEDIA_DIR: '',
    TOKEN_SECRET: 'secret',
    TWILIO_ACCOUNT_SID: 'AC1',
  };

  const error = await loadConfiguration(environment).catch((thrown) => thrown);

  expect(error.message.match(/[A-Z_]{5,}(?=:)/g)).toEqual([
    'TOKEN_SECRET',
    'MEDIA_DIR',
    'TWILIO_AUTH_TOKEN',
    'TWILIO_FROM',
  ]);
});

test('.env.example lists exactly the settings that the server reads', async () => {
  const example = await readFile('.env.example', 'utf8');

  const settingNames = [...requiredSchemas, ...optionalSchemas].flatMap((schema) =>
    Object.keys(schema.shape),
  );
  expect(example.match(/[A-Z0-9_]+(?==)/g).sort()).toEqual(settingNames.sort());
});
