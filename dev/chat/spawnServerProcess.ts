import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { LOCAL_SERVER_SETTINGS } from './startLocalServer';

interface LogEntry {
  msg: string;
  /** Present in the entry that reports a successful start. */
  port?: number;
}

interface ServerProcess {
  child: ChildProcess;
  readLogEntry: () => Promise<LogEntry>;
}

/** Runs the server's production entry point in a child process. */
export function spawnServerProcess(settings: Record<string, string>): ServerProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: path.join(__dirname, '../../server'),
    env: { ...process.env, ...LOCAL_SERVER_SETTINGS, LOG_LEVEL: 'info', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const logLines = createInterface(child.stdout)[Symbol.asyncIterator]();

  async function readLogEntry(): Promise<LogEntry> {
    const line = await logLines.next();
    if (line.done) throw new Error('The server process closed its log');
    return JSON.parse(line.value) as LogEntry;
  }

  return { child, readLogEntry };
}
