import {
  type ChildProcess,
  spawn,
  type SpawnOptions,
} from 'node:child_process';
import { once } from 'node:events';
import waitOn from 'wait-on';

const STARTUP_TIMEOUT_MS = 60_000;

/** A server process that a test can kill and start again. */
export class ServiceProcess {
  output = '';
  private child: ChildProcess | null = null;

  constructor(
    private readonly command: [string, ...string[]],
    /** A wait-on resource that becomes available once the process is ready. */
    private readonly readinessResource: string,
    private readonly options: SpawnOptions = {},
  ) {}

  async start(): Promise<void> {
    const [executable, ...commandArguments] = this.command;
    this.child = spawn(executable, commandArguments, this.options);
    this.child.stdout!.on('data', chunk => (this.output += chunk));
    this.child.stderr!.on('data', chunk => (this.output += chunk));
    try {
      await waitOn({
        resources: [this.readinessResource],
        timeout: STARTUP_TIMEOUT_MS,
        window: 0,
      });
    } catch (cause) {
      await this.kill();
      throw new Error(
        `${this.command.join(' ')} did not start:\n${this.output}`,
        { cause },
      );
    }
  }

  async kill(): Promise<void> {
    if (this.child?.kill('SIGKILL')) {
      await once(this.child, 'exit');
    }
  }
}
