import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Child processes that stop together. */
export class ProcessGroup {
  private readonly children = new Set<ChildProcess>();
  private isStopping = false;

  /** Starts a long-running process. If it exits, the others stop too. */
  startProcess(command: string, args: string[], options: SpawnOptions): void {
    const child = spawn(command, args, options);
    this.children.add(child);
    child.on('exit', (exitCode) => {
      this.children.delete(child);
      void this.stopAndExit(exitCode ?? 0);
    });
  }

  async stopAndExit(exitCode: number): Promise<void> {
    if (this.isStopping) return;
    this.isStopping = true;
    const exitEvents = [...this.children].map((child) => once(child, 'exit'));
    this.children.forEach((child) => child.kill());
    await Promise.all(exitEvents);
    process.exit(exitCode);
  }
}
