import type { Command } from 'commander';

export function addBookCommands(program: Command): void {
  void program;
}
