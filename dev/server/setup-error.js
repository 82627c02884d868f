/** Something about this machine that its user can mend. The message says how. */
export class SetupError extends Error {}

/** Ends a command with a setup error's advice alone, where a stack trace would only hide it. */
export function exitWithAdvice(error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(`\n${error.message}\n`);
  process.exit(1);
}
