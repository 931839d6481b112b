/** A fault that whoever ran the command can mend. Its message is all they need to see. */
export class OperatorError extends Error {}

export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
