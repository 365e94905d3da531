import { createDraftPhoto, seedDocument } from '../../../../testing/documentSeeds';
import { createTestServices, readTable, seedVehicle, type TestServices } from '../../../../testing/seeds';
import { PHOTO_DIRECTORY } from '../../../domain/common/storedFiles';
import { startServices } from '../../startServices';
import { deleteVehicle } from '../../vehicles/vehicleService';
import { addDocument, deleteDocument, editDocument } from '../documentService';

async function createFixture() {
  const services = await createTestServices();
  // A constant time makes the rows of separate runs comparable.
  jest.spyOn(services.clock, 'getNow').mockReturnValue(new Date('2027-01-08T12:00'));
  await seedDocument(services, await seedVehicle(services));
  const document = await seedDocument(services, await seedVehicle(services));
  const attachments = [
    await createDraftPhoto(services, Uint8Array.of(8)),
    await createDraftPhoto(services, Uint8Array.of(9)),
  ];
  const details = {
    vehicleId: document.vehicleId,
    title: 'New',
    type: 'other',
    expiryDate: '2028-01-01',
    attachments,
  } as const;
  return { services, document, details };
}

type Operation = (fixture: Awaited<ReturnType<typeof createFixture>>) => Promise<unknown>;

/** Returns the reminders, and the documents with the content of their files. */
async function readState(services: TestServices) {
  const { fileStore } = services;
  const documents = await services.database.read((sql) =>
    sql.selectRows(
      'SELECT documents.*, filePath FROM documents JOIN attachments ON documentId = documents.id',
    ),
  );
  return {
    documents: documents.map((row) => ({
      ...row,
      bytes: fileStore.files.get(fileStore.getDocumentUri(row.filePath)),
    })),
    reminders: await readTable(services, 'reminders'),
  };
}

/** Runs `operation` on a new fixture. Each file operation and each SQL statement is one step. */
async function runWithFaults(operation: Operation, shouldFail: (stepIndex: number) => boolean) {
  const fixture = await createFixture();
  const { services } = fixture;
  const initialState = await readState(services);
  const injectors = [services.fileStore, services.sqlFaults];
  let stepCount = 0;

  injectors.forEach((injector) => injector.failWhen(() => shouldFail(stepCount++)));
  const [{ status }] = await Promise.allSettled([operation(fixture)]);
  injectors.forEach((injector) => injector.clearFault());

  return { services, status, stepCount, initialState, finalState: await readState(services) };
}

describe.each<[string, Operation]>([
  ['adding a document', ({ services, details }) => addDocument(services, details)],
  [
    'replacing a photo with two',
    ({ services, document, details }) => editDocument(services, document.id, details),
  ],
  ['deleting a document', ({ services, document }) => deleteDocument(services, document.id)],
  ['deleting a vehicle', ({ services, document }) => deleteVehicle(services, document.vehicleId)],
])('%s', (_description, operation) => {
  describe.each([
    ['one step fails', (stepIndex, faultIndex) => stepIndex === faultIndex],
    ['one step and all later steps fail', (stepIndex, faultIndex) => stepIndex >= faultIndex],
  ])('when %s', (_faultDescription, shouldFail) => {
    let faultlessRun;
    const runs = [];

    beforeAll(async () => {
      faultlessRun = await runWithFaults(operation, () => false);
      for (let faultIndex = 0; faultIndex < faultlessRun.stepCount; faultIndex += 1)
        runs.push(await runWithFaults(operation, (stepIndex) => shouldFail(stepIndex, faultIndex)));
    });

    it('either rejects and changes nothing, or resolves with the complete result', () => {
      expect(faultlessRun.finalState).not.toEqual(faultlessRun.initialState);
      expect(runs.map(({ status }) => status)).toContain('rejected');
      for (const { status, initialState, finalState } of runs)
        expect(finalState).toEqual(status === 'rejected' ? initialState : faultlessRun.finalState);
    });

    it('has exactly the referenced files after the next launch', async () => {
      for (const { services, finalState } of runs) {
        const { fileStore } = await startServices(services);

        const fileNames = await fileStore.listFileNames(fileStore.getDocumentUri(PHOTO_DIRECTORY));
        expect(new Set(fileNames.map((fileName) => `${PHOTO_DIRECTORY}/${fileName}`))).toEqual(
          new Set(finalState.documents.map(({ filePath }) => filePath)),
        );
      }
    });
  });
});
