import { program } from 'commander';
import { addAccountCommands } from './commands/accounts.ts';
import { addBookCommands } from './commands/books.ts';
import { addVenueCommands } from './commands/venues.ts';
import { runCommand } from './src/platform/operator-error.ts';

program
  .name('npm run admin --')
  .description("The operator's commands. They need only DATABASE_URL, and migrate first.");
addVenueCommands(program);
addAccountCommands(program);
addBookCommands(program);

await runCommand(() => program.parseAsync());
