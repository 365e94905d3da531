import { listMediaDeviceNames, type AudioOutput } from './audioOutputs';

/** A device that returns sooner, as when starting the engine restarts the head unit, is still connected. */
const MAX_DROPOUT_MS = 30_000;

interface Connection {
  isReported: boolean;
  disconnectedAtMs: number | null;
}

export interface ConnectionTracker {
  /** Records outputs whose connection time is unknown. They are never reported as new. */
  recordBaseline: (outputs: AudioOutput[], nowMs: number) => void;
  /** Returns the names of the devices that can play a sound for the first time in their connection. */
  recordChange: (outputs: AudioOutput[], nowMs: number) => string[];
}

/** Tracks one connection for each device name, across all of the device's profiles. */
export function createConnectionTracker(): ConnectionTracker {
  const connections = new Map<string, Connection>();

  function updateConnections(outputs: AudioOutput[], nowMs: number, isBaseline: boolean): void {
    const names = outputs.filter(({ type }) => type !== 'other').map(({ name }) => name);
    for (const [name, connection] of connections) {
      const disconnectedAtMs = connection.disconnectedAtMs ?? nowMs;
      connection.disconnectedAtMs = names.includes(name) ? null : disconnectedAtMs;
      if (nowMs - disconnectedAtMs > MAX_DROPOUT_MS) connections.delete(name);
    }
    for (const name of names) {
      if (!connections.has(name)) connections.set(name, { isReported: isBaseline, disconnectedAtMs: null });
    }
  }

  function recordChange(outputs: AudioOutput[], nowMs: number): string[] {
    updateConnections(outputs, nowMs, false);
    const mediaDeviceNames = listMediaDeviceNames(outputs);
    const newDeviceNames: string[] = [];
    for (const [name, connection] of connections) {
      if (connection.isReported || !mediaDeviceNames.includes(name)) continue;
      connection.isReported = true;
      newDeviceNames.push(name);
    }
    return newDeviceNames;
  }

  return { recordBaseline: (outputs, nowMs) => updateConnections(outputs, nowMs, true), recordChange };
}
