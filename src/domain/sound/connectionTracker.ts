import { listMediaDeviceNames, type AudioOutput } from './audioOutputs';

/** A device that returns within this time, as when starting the engine restarts the head unit, stayed connected. */
const MAX_DROPOUT_MS = 30_000;

interface Connection {
  isReported: boolean;
  hasPlayedSound: boolean;
  disconnectedAtMs: number | null;
}

export interface ConnectionTracker {
  /** Records outputs whose connection time is unknown, and returns the names that were not connected before. */
  recordBaseline: (outputs: AudioOutput[], nowMs: number) => string[];
  /** Returns the names of the devices that can play a sound for the first time in their connection. */
  recordChange: (outputs: AudioOutput[], nowMs: number) => string[];
  /** Only a connection that has played its sound continues across a dropout. */
  setHasPlayedSound: (deviceNames: string[], hasPlayedSound: boolean) => void;
}

/** Tracks one connection for each device name, across all of the device's profiles. */
export function createConnectionTracker(): ConnectionTracker {
  const connections = new Map<string, Connection>();

  /** Returns the names of the connections that it added. */
  function updateConnections(outputs: AudioOutput[], nowMs: number, isBaseline: boolean): string[] {
    const names = outputs.filter(({ type }) => type !== 'other').map(({ name }) => name);
    for (const [name, connection] of connections) {
      const { disconnectedAtMs, hasPlayedSound } = connection;
      const hasEnded =
        disconnectedAtMs !== null && (!hasPlayedSound || nowMs - disconnectedAtMs > MAX_DROPOUT_MS);
      if (hasEnded) connections.delete(name);
      else connection.disconnectedAtMs = names.includes(name) ? null : (disconnectedAtMs ?? nowMs);
    }
    const addedNames = names.filter((name) => !connections.has(name));
    for (const name of addedNames)
      connections.set(name, { isReported: isBaseline, hasPlayedSound: false, disconnectedAtMs: null });
    return addedNames;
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

  function setHasPlayedSound(deviceNames: string[], hasPlayedSound: boolean): void {
    for (const [name, connection] of connections) {
      if (deviceNames.includes(name)) connection.hasPlayedSound = hasPlayedSound;
    }
  }

  return {
    recordBaseline: (outputs, nowMs) => updateConnections(outputs, nowMs, true),
    recordChange,
    setHasPlayedSound,
  };
}
