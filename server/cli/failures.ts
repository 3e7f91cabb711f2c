import { CommanderError } from 'commander';
import { remarkLines } from '../office/import/remarkLines';
import { Refusal, Unreachable } from './gatewayClient';
import { tell } from './terminal';

const EXIT = { done: 0, failed: 1, usage: 2, unreachable: 3 };

export const EXIT_CODES_HELP =
  '\nExit codes: 0 done, 1 failed or refused, 2 wrong usage, 3 gateway not reachable.';

type SystemError = NodeJS.ErrnoException & { address?: string; port?: number };

/** Prints a failure as one line, or one line per kind of fault, and returns its exit code. */
export function report(error: unknown): number {
  // Commander has printed its own.
  if (error instanceof CommanderError) return error.exitCode === 0 ? EXIT.done : EXIT.usage;
  for (const line of explain(error as SystemError)) tell('error', line);
  return error instanceof Unreachable ? EXIT.unreachable : EXIT.failed;
}

function explain(error: SystemError): string[] {
  if (error instanceof Refusal) {
    const { details = [{ path: '', message: error.message }] } = error.error;
    return remarkLines(details);
  }
  if (error.code === 'EADDRINUSE') {
    return [`Port ${error.port} on ${error.address} is taken. Stop what uses it, or set PORT.`];
  }
  if (error.syscall === 'listen') return [`Check HOST and PORT: ${error.message}`];
  if (error.code === 'ENOENT' && error.path) return [`There is no file or folder ${error.path}.`];
  if (error instanceof AggregateError) return explain(error.errors[0] as SystemError);
  return [error.message];
}
