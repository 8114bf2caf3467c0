import { createInterface } from 'node:readline';

import type { Terminal } from './terminal.ts';

/** Typed twice and unseen at a terminal; otherwise the first line of standard input. */
export async function readPassword({ stdin, stderr }: Terminal): Promise<string> {
  const typed = stdin.isTTY === true;
  // With no output stream, readline echoes nothing.
  const input = createInterface({ input: stdin, terminal: typed, historySize: 0 });
  const lines = input[Symbol.asyncIterator]();

  async function ask(prompt: string): Promise<string> {
    if (typed) stderr.write(prompt);
    const { done, value } = await lines.next();
    if (typed) stderr.write('\n');
    if (done) throw new Error('No password was given. Type one, or pipe it to standard input.');
    return value;
  }

  try {
    const password = await ask('Password: ');
    if (typed && password !== (await ask('Once more: '))) throw new Error('The passwords differ.');
    return password;
  } finally {
    input.close();
  }
}
