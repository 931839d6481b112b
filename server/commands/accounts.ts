import type { Command } from 'commander';
import { makeEditor, parseAddress } from '../src/features/accounts/index.ts';
import { OperatorError } from '../src/platform/operator-error.ts';
import { onDatabase } from './database.ts';

export function addAccountCommands(program: Command): void {
  program
    .command('make-editor')
    .description('give an account the editor role, whether or not it has signed up yet')
    .argument('<address>', 'its e-mail address or phone number')
    .action(async (typed: string) => {
      const address = parseAddress(typed);
      if (!address) throw new OperatorError(`"${typed}" is neither an e-mail address nor a phone number.`);
      await onDatabase((sql) => makeEditor(sql, address, new Date()));
      console.log(`${address.value} is an editor.`);
    });
}
