import { errorStatuses } from '@expat/contract/api';
import { expect, test } from 'vitest';
import { addErrorWording } from '../../app/src/i18n/errors';
import { i18n } from '../../app/src/i18n/strings';
import '../../app/src/i18n/validation';

const stringModules = import.meta.glob('../../app/src/features/**/strings.ts', { eager: true });
const labelModules = import.meta.glob('../../contract/src/labels/*.ts', { eager: true });

for (const { errors } of Object.values(stringModules)) addErrorWording(errors ?? {});

/** Omits English singular forms, which may spell the count out ("Tipped once"). */
function listAppMessages() {
  return Object.entries(i18n.getDataByLanguage('zh')).flatMap(([namespace, messages]) =>
    Object.entries(messages).map(([key, zh]) => ({
      key: `${namespace}.${key}`,
      en: i18n.getResource('en', namespace, key) ?? i18n.getResource('en', namespace, `${key}_other`),
      zh,
    })),
  );
}

function listContractLabels() {
  return Object.values(labelModules)
    .flatMap((module) => Object.entries(module))
    .filter(([exportName]) => /(Labels|Names|Templates)$/.test(exportName))
    .flatMap(([exportName, labels]) =>
      Object.entries(labels).map(([id, { en, zh }]) => ({ key: `${exportName}.${id}`, en, zh })),
    );
}

/** Matches both the app's `{{name}}` and the notification templates' `{name}`. */
function findPlaceholders(text) {
  return new Set(text.match(/{+\w+}+/g));
}

const messages = [...listAppMessages(), ...listContractLabels()];

test('the checked messages include feature strings, shared strings and contract labels', () => {
  expect(messages.map(({ key }) => key)).toEqual(
    expect.arrayContaining(['door.title', 'common.cancel', 'notificationTemplates.match']),
  );
});

test.each(['en', 'zh'])('every error code of the contract has a message in %s', (locale) => {
  const missingCodes = Object.keys(errorStatuses).filter((code) => !i18n.getResource(locale, 'errors', code));
  expect(missingCodes).toEqual([]);
});

test('both languages of a message have the same placeholders', () => {
  for (const { key, en, zh } of messages) {
    expect.soft(findPlaceholders(zh), key).toEqual(findPlaceholders(en));
  }
});

test('no Chinese message has half-width sentence punctuation after a Han character', () => {
  expect(messages.filter(({ zh }) => /\p{Script=Han}[,.:;!?]/u.test(zh))).toEqual([]);
});
