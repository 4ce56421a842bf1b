import { createInterface } from 'node:readline';
import { createMemoryDependencies } from './memory-dependencies';
import { replayLine } from './replay-line';

/** Prints one JSON line for each non-empty line of standard input. An invalid line sets exit code 1. */
async function replayStandardInput(): Promise<void> {
  const dependencies = createMemoryDependencies();
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() === '') continue;
    const result = await replayLine(line.trim(), dependencies);
    if ('error' in result) process.exitCode = 1;
    console.log(JSON.stringify(result));
  }
}

void replayStandardInput();
