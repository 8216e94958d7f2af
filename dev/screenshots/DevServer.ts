import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import type { Readable } from 'node:stream';

const START_COMMAND =
  '-m dev start --temporary-database --host 127.0.0.1 --port 0 --control-port 0';
// Scenes depend on the samples and the lexical engine. The server ignores an empty variable.
const DISABLED_SERVICES = { BULLETIN_URL: '', AI_BASE_URL: '', AI_MODEL: '', AI_API_KEY: '' };

/** The process of `python -m dev start`, on free loopback ports and a temporary database. */
export class DevServer {
  private readonly child: ChildProcessByStdio<null, Readable, null>;
  private readonly exitEvent: Promise<'exit'>;
  private output = '';

  constructor(recordingsDirectory = '') {
    this.child = spawn('.venv/bin/python', START_COMMAND.split(' '), {
      cwd: 'server',
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        ...DISABLED_SERVICES,
        DEV_RECORDINGS: recordingsDirectory,
        PASSWORD_HASH_ROUNDS: '4',
      },
    });
    this.exitEvent = once(this.child, 'close').then(() => 'exit');
    this.child.stdout.setEncoding('utf8').on('data', (text) => (this.output += text));
    process.once('exit', () => this.child.kill());
  }

  waitForApiUrl(): Promise<string> {
    return this.waitForOutput(/^Namiar API: +(\S+)\n/m);
  }

  waitForMagicLinkToken(email: string): Promise<string> {
    return this.waitForOutput(new RegExp(`E-mail to ${email}:.*?#token=(\\S+)\\s`, 's'));
  }

  async activateStandardPlan(email: string): Promise<void> {
    const controlUrl = await this.waitForOutput(/^Control API: +(\S+)\n/m);
    const response = await fetch(`${controlUrl}/plans`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email, plan: 'standard' }),
    });
    if (!response.ok) throw new Error(`POST /plans for ${email} gave status=${response.status}`);
  }

  /** Resolves after the server has dropped its database. */
  async stopProcess(): Promise<void> {
    this.child.kill();
    await this.exitEvent;
  }

  /** Returns the first capture group of `pattern` once standard output matches it. */
  private async waitForOutput(pattern: RegExp): Promise<string> {
    for (;;) {
      const value = pattern.exec(this.output)?.[1];
      if (value) return value;
      if ((await Promise.race([once(this.child.stdout, 'data'), this.exitEvent])) === 'exit') {
        throw new Error(`the dev server stopped with exitCode=${this.child.exitCode}`);
      }
    }
  }
}
