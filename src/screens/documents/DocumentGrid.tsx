import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { screenContentStyles, ScreenScrollView } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { listDocumentsWithAttachments } from '../../db/documents/documentRepository';
import type { DocumentWithAttachments } from '../../domain/documents/document';
import { useQuery } from '../../hooks/useQuery';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { useIsSingleColumnLayout } from '../../theme/useScaledWidth';
import { UnexportedPhotosNote } from '../backup/UnexportedPhotosNote';
import { NoVehicleState } from '../common/NoVehicleState';
import { QueryView } from '../common/QueryView';
import { DocumentCard } from './DocumentCard';

// FlashList has no column gap, so each cell provides half of it.
const CELL_INSET = SPACING.medium / 2;

function renderCell({ item }: { item: DocumentWithAttachments }): ReactElement {
  return (
    <View style={[styles.cell, styles.cardCell]}>
      <DocumentCard document={item} />
    </View>
  );
}

/** Without a `vehicleId` it lists only the documents that belong to all vehicles. */
export function DocumentGrid({ vehicleId }: { vehicleId?: string }): ReactNode {
  const navigation = useAppNavigation();
  const columnCount = useIsSingleColumnLayout() ? 1 : 2;
  const query = useQuery(
    useCallback((sql) => listDocumentsWithAttachments(sql, vehicleId ?? null), [vehicleId]),
  );
  const addAction: ButtonProps = {
    label: 'Add document',
    icon: 'plus',
    onPress: () => navigation.navigate('DocumentForm', { vehicleId }),
  };

  return (
    <QueryView query={query}>
      {(documents) =>
        documents.length === 0 ? (
          <ScreenScrollView>
            {vehicleId ? (
              <EmptyState
                picture="documents"
                title="No documents yet"
                message="Keep your registration, insurance and license at hand, as photos or PDFs. They stay on this phone."
                action={addAction}
              />
            ) : (
              <NoVehicleState message="Add a vehicle to keep photos of its papers here." />
            )}
          </ScreenScrollView>
        ) : (
          <ScreenList
            data={documents}
            keyExtractor={({ id }) => id}
            numColumns={columnCount}
            contentContainerStyle={styles.content}
            renderItem={renderCell}
            ListHeaderComponent={
              <>
                <Footnote icon="lock" color="success" text="Photos and PDFs stay on this phone" />
                <UnexportedPhotosNote />
              </>
            }
            ListHeaderComponentStyle={styles.cell}
            ListFooterComponent={<Button {...addAction} variant="secondary" />}
            ListFooterComponentStyle={styles.cell}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { ...screenContentStyles.padding, paddingHorizontal: SPACING.large - CELL_INSET },
  cell: { paddingHorizontal: CELL_INSET, paddingBottom: SPACING.medium },
  // The row direction stretches the card to the height of its neighbor.
  cardCell: { flexGrow: 1, flexDirection: 'row' },
});
