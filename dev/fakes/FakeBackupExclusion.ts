import type { BackupExclusion } from '../../src/platform/backupExclusion';

export class FakeBackupExclusion implements BackupExclusion {
  readonly excludedUris = new Set<string>();

  async excludeDirectory(directoryUri: string): Promise<void> {
    this.excludedUris.add(directoryUri);
  }
}
