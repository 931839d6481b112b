import type { Command } from 'commander';
import { findSeatViolations } from '../src/features/tickets/index.ts';
import { findBookViolations } from '../src/features/wallet/index.ts';
import { OperatorError } from '../src/platform/operator-error.ts';
import { onDatabase } from './database.ts';

export function addBookCommands(program: Command): void {
  program
    .command('check-books')
    .description(
      'check seats, payments, refunds and the wallet ledger; exits with 1 and names each violation',
    )
    .action(() =>
      onDatabase(async (sql) => {
        const violations = [
          ...(await findSeatViolations(sql, new Date())),
          ...(await findBookViolations(sql)),
        ];
        if (violations.length > 0)
          throw new OperatorError(['The books do not balance:', ...violations].join('\n  '));
        console.log('The books balance.');
      }),
    );
}
