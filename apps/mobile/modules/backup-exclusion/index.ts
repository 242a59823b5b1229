import { requireNativeModule } from 'expo';

interface BackupExclusionModule {
  excludeDirectory(path: string): Promise<void>;
}

/** Creates the directory at `path` if needed, and keeps it out of backups. Exists only on iOS. */
export function excludeDirectoryFromBackup(path: string): Promise<void> {
  return requireNativeModule<BackupExclusionModule>('BackupExclusion').excludeDirectory(path);
}
