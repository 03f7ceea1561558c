export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Runs a command-line tool. A failure prints one message, without a stack, and sets exit code 1. */
export async function runCommand(
  commandName: string,
  main: () => void | Promise<void>,
): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(`${commandName}: ${getErrorMessage(error)}`);
    process.exitCode = 1;
  }
}
