import { payoutAccount } from '@expat/contract/wallet';
import { type Command, Option } from 'commander';
import { z } from 'zod';
import { type Address, makeEditor, parseAddress } from '../src/features/accounts/index.ts';
import { eraseAccount } from '../src/features/privacy/index.ts';
import { withdrawBalance } from '../src/features/wallet/index.ts';
import type { Sql } from '../src/platform/db/connection.ts';
import { OperatorError } from '../src/platform/operator-error.ts';
import { Refusal } from '../src/platform/refusal.ts';
import { withCommandContext } from './context.ts';
import { onDatabase } from './database.ts';

function parseAddressArgument(input: string): Address {
  const address = parseAddress(input);
  if (!address) throw new OperatorError(`"${input}" is neither an e-mail address nor a phone number.`);
  return address;
}

/** Any other member can act for themselves in the app, and a mistyped address must not reach their account. */
async function findSuspendedMemberId(sql: Sql, address: Address): Promise<string> {
  const [member] = await sql<{ id: string }[]>`
    select id from users where address = ${address.value} and suspended_at is not null`;
  if (!member) throw new OperatorError(`No suspended account has the address ${address.value}.`);
  return member.id;
}

async function runMakeEditor(address: Address): Promise<void> {
  await onDatabase((sql) => makeEditor(sql, address, new Date()));
  console.log(`${address.value} is an editor.`);
}

function runRemoveEditor(address: Address): Promise<void> {
  return onDatabase(async (sql) => {
    const { count } =
      await sql`update users set role = 'member' where address = ${address.value} and role = 'editor'`;
    if (count === 0) throw new OperatorError(`No editor has the address ${address.value}.`);
    console.log(`${address.value} is no longer an editor.`);
  });
}

function runRequestPayout(address: Address, options: unknown): Promise<void> {
  const { data: account, error } = payoutAccount.safeParse(options);
  if (!account) throw new OperatorError(z.prettifyError(error));

  return withCommandContext(async (ctx) => {
    const amountFen = await withdrawBalance(ctx, await findSuspendedMemberId(ctx.sql, address), account);
    if (amountFen === 0) throw new OperatorError(`${address.value} has no available balance.`);
    console.log(`¥${(amountFen / 100).toFixed(2)} is waiting for an editor under Payouts.`);
  });
}

function runDeleteAccount(address: Address, { forfeitBalance }: { forfeitBalance: boolean }): Promise<void> {
  return withCommandContext(async (ctx) => {
    const memberId = await findSuspendedMemberId(ctx.sql, address);
    try {
      await eraseAccount(ctx, memberId, { maxForfeitedFen: forfeitBalance ? Infinity : 0 });
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'balance_unclaimed')) throw error;
      throw new OperatorError(
        `${address.value} has a balance. Run request-payout first, or pass --forfeit-balance.`,
      );
    }
    console.log(`The account of ${address.value} is deleted.`);
  });
}

export function addAccountCommands(program: Command): void {
  const addCommand = (name: string, description: string): Command =>
    program
      .command(name)
      .description(description)
      .argument('<address>', "the account's e-mail address or phone number", parseAddressArgument);

  addCommand('make-editor', 'give an account the editor role, whether or not it has signed up yet').action(
    runMakeEditor,
  );
  addCommand('remove-editor', 'make an editor an ordinary member again').action(runRemoveEditor);

  addCommand('request-payout', "put a suspended member's whole balance in the editors' payout queue")
    .addOption(
      new Option('--method <method>', 'the kind of payout account')
        .choices(payoutAccount.shape.method.options)
        .makeOptionMandatory(),
    )
    .requiredOption('--account-name <name>', 'the name on the payout account')
    .requiredOption(
      '--account-number <number>',
      'a WeChat ID, an Alipay login, or a card number with its bank',
    )
    .action(runRequestPayout);

  addCommand(
    'delete-account',
    "delete a suspended member's account, after which the address can sign up again",
  )
    .option('--forfeit-balance', 'give up any available balance', false)
    .action(runDeleteAccount);
}
