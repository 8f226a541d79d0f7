import path from 'node:path';

/** A fault in the user's arguments or files. It is reported without a stack trace. */
export class InputError extends Error {}

/** Runs the main function of a command-line tool, and exits with status 1 if it fails. */
export function runCommand(main: () => Promise<void>): void {
  // A reader such as `head` may close the pipe early.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
    process.exit();
  });
  main().catch((error: NodeJS.ErrnoException) => {
    const isInputError =
      error instanceof InputError ||
      /^ERR_PARSE_ARGS/.test((error as NodeJS.ErrnoException).code ?? '');
    console.error(isInputError ? error.message : error);
    process.exit(1);
  });
}

/** npm runs a script in the project's root, and passes the caller's directory as INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}
