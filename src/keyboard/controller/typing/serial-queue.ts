/** Runs asynchronous tasks one at a time, in call order. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();
  private taskCount = 0;

  /** Counts the running task and those behind it. */
  getTaskCount(): number {
    return this.taskCount;
  }

  /** A task that throws rejects its own promise and does not stop the later tasks. */
  enqueueTask(task: () => Promise<void> | void): Promise<void> {
    this.taskCount++;
    const runTask = async (): Promise<void> => {
      try {
        await task();
      } finally {
        this.taskCount--;
      }
    };
    const result = this.lastTask.then(runTask, runTask);
    this.lastTask = result;
    return result;
  }
}
