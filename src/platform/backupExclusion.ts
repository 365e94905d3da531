export interface BackupExclusion {
  /** Excludes the directory from the phone's cloud backup. Deleting the directory ends the exclusion on iOS. */
  excludeDirectory: (directoryUri: string) => Promise<void>;
}
