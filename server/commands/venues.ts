import type { Command } from 'commander';

export function addVenueCommands(program: Command): void {
  void program;
}
