import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { useDialogs } from '../../components/overlay/DialogProvider';
import { Screen, screenContentStyles, ScreenScrollView } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import type { Attachment } from '../../domain/attachments/attachment';
import { formatCount } from '../../domain/common/text';
import { useActiveVehicle } from '../../hooks/useAppState';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import {
  createRecoveredAttachment,
  deleteRecoveredPhotos,
  shareRecoveredPhotos,
} from '../../services/backup/recoveredPhotos';
import { SPACING } from '../../theme/metrics';
import { QueryView } from '../common/QueryView';
import { StackHeader } from '../common/StackHeader';
import { RecoveredPhotoOverlay } from './RecoveredPhotoOverlay';
import { RecoveredPhotoTile, TILE_MARGIN } from './RecoveredPhotoTile';
import { FILE_SHARING_PROPS, TaskOverlay } from './TaskOverlay';
import { useArchiveTask } from './useArchiveTask';
import { useRecoveredPaths } from './useRecoveredPaths';

function PhotoGrid({ paths, onOpen }: { paths: string[]; onOpen: (path: string) => void }): ReactNode {
  if (paths.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="check"
          color="success"
          title="Nothing left to review"
          message="Every recovered photo was added again or deleted."
        />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenList
      data={paths}
      keyExtractor={(path) => path}
      numColumns={3}
      contentContainerStyle={styles.content}
      renderItem={({ item: path, index }) => (
        <RecoveredPhotoTile path={path} index={index} onPress={() => onOpen(path)} />
      )}
      ListHeaderComponent={
        <AppText color="textMuted">
          The records of these photos were lost. Tap one to add it again, share it or delete it. If you have
          an export, restore it first.
        </AppText>
      }
      ListHeaderComponentStyle={styles.introduction}
    />
  );
}

/** Lists the photos and PDFs of a lost or damaged database, which the owner can share, add again or delete. */
export function RecoveredPhotosScreen({ navigation }: ScreenProps<'RecoveredPhotos'>): ReactNode {
  const services = useServices();
  const vehicleId = useActiveVehicle()?.id;
  const { requestConfirmation } = useDialogs();
  const { runAction } = useFeedback();
  const query = useRecoveredPaths();
  const paths = query.status === 'loaded' ? query.data : [];
  const [openAttachment, setOpenAttachment] = useState<Attachment | null>(null);
  const shareTask = useArchiveTask<never>(services.system, async (monitor) => {
    await shareRecoveredPhotos(services, monitor);
    return null;
  });

  function openPhoto(path: string): Promise<void> {
    return runAction(async () => setOpenAttachment(await createRecoveredAttachment(services, path)));
  }

  function addDocument(recoveredAttachment: Attachment): void {
    setOpenAttachment(null);
    navigation.navigate('DocumentForm', { vehicleId, recoveredAttachment });
  }

  async function confirmDeletion(selectedPaths: string[]): Promise<void> {
    const countText = formatCount(selectedPaths.length, 'photo');
    // Screen readers support one modal layer at a time, so the viewer closes while the dialog is open.
    setOpenAttachment(null);
    const isConfirmed = await requestConfirmation({
      title: `Delete ${countText}?`,
      message: 'Your phone’s backup has no copy. This can’t be undone.',
      confirmLabel: `Delete ${countText}`,
      isDestructive: true,
    });
    if (!isConfirmed) return setOpenAttachment(openAttachment);
    await runAction(() => deleteRecoveredPhotos(services, selectedPaths), 'A photo couldn’t be deleted.');
  }

  const deleteButton = paths.length > 0 && (
    <IconButton icon="trash" accessibilityLabel="Delete all" onPress={() => confirmDeletion(paths)} />
  );

  return (
    <Screen
      header={<StackHeader title="Recovered photos" action={deleteButton} />}
      footer={paths.length > 0 && <Button label="Share all" icon="share-alt" onPress={shareTask.startTask} />}
      isScrollable={false}
    >
      <QueryView query={query}>
        {(loadedPaths) => <PhotoGrid paths={loadedPaths} onOpen={openPhoto} />}
      </QueryView>
      {openAttachment && (
        <RecoveredPhotoOverlay
          attachment={openAttachment}
          onAdd={() => addDocument(openAttachment)}
          onDelete={() => confirmDeletion([openAttachment.filePath])}
          onClose={() => setOpenAttachment(null)}
        />
      )}
      <TaskOverlay
        {...FILE_SHARING_PROPS}
        accessibilityLabel="Share all"
        state={shareTask.state}
        onClose={shareTask.closeTask}
        getFailureActions={() => [{ label: 'Try again', onPress: shareTask.startTask }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...screenContentStyles.padding, paddingHorizontal: SPACING.large - TILE_MARGIN },
  introduction: { paddingHorizontal: TILE_MARGIN, paddingBottom: SPACING.medium },
});
