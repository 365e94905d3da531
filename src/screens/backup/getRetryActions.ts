import type { ButtonProps } from '../../components/Button';
import { isDamageError } from '../../db/databaseDamage';
import { ArchiveError } from '../../domain/backup/archiveError';
import type { ArchiveScope } from '../../domain/backup/archivePaths';

/** Returns the ways to write a ZIP file again that can succeed after `error`. */
export function getRetryActions(
  error: unknown,
  verb: 'Export' | 'Share',
  startTask: (scope: ArchiveScope) => void,
): ButtonProps[] {
  const retryAction = { label: 'Try again', onPress: () => startTask('everything') };
  const omitPhotosAction = { label: `${verb} without photos`, onPress: () => startTask('withoutPhotos') };
  const problem = error instanceof ArchiveError ? error.problem : null;
  if (problem === 'oversizedSnapshot' || isDamageError(error)) return [];
  if (problem === 'limitExceeded') return [omitPhotosAction];
  return problem === 'insufficientStorage' ? [retryAction, omitPhotosAction] : [retryAction];
}
