import type { Region } from '../../src/domain/common/region';
import type { Adapters } from '../../src/platform/adapters';
import { FakeAudioRoute } from './FakeAudioRoute';
import { FakeBackupExclusion } from './FakeBackupExclusion';
import { FakeChatClient } from './FakeChatClient';
import { FakeClock } from './FakeClock';
import { FakeDisplay } from './FakeDisplay';
import { FakeFileSharer } from './FakeFileSharer';
import { FakeFileStore } from './FakeFileStore';
import { FakeNotificationScheduler } from './FakeNotificationScheduler';
import { FakePdfViewer } from './FakePdfViewer';
import { FakePhotoEncoder } from './FakePhotoEncoder';
import { FakeDatePicker, FakeDocumentPicker, FakeImagePicker } from './fakePickers';
import { FakeSoundPlayer } from './FakeSoundPlayer';
import { FakeSystem } from './FakeSystem';
import { FakeTextRecognizer } from './FakeTextRecognizer';
import { keepConnectionOpen } from './keepConnectionOpen';
import { openInMemoryConnection } from './openInMemoryConnection';
import { readFontFile } from './readFontFile';
import { SqlFaultInjector } from './SqlFaultInjector';

/** A fresh install for tests and benchmarks: real SQLite in memory, and a fake for each other adapter. */
export class FakeDevice implements Adapters {
  readonly audioRoute = new FakeAudioRoute();
  readonly chatClient = new FakeChatClient();
  readonly clock = new FakeClock();
  readonly fileStore = new FakeFileStore();
  readonly backupExclusion = new FakeBackupExclusion();
  readonly datePicker = new FakeDatePicker();
  readonly display = new FakeDisplay();
  readonly documentPicker = new FakeDocumentPicker(this.fileStore);
  readonly fileSharer = new FakeFileSharer(this.fileStore);
  readonly imagePicker = new FakeImagePicker(this.fileStore);
  readonly notificationScheduler = new FakeNotificationScheduler();
  readonly pdfViewer = new FakePdfViewer();
  readonly photoEncoder = new FakePhotoEncoder(this.fileStore);
  readonly sqlFaults = new SqlFaultInjector(keepConnectionOpen(openInMemoryConnection));
  readonly openInMemoryConnection = openInMemoryConnection;
  readonly openSqlConnection = this.sqlFaults.openSqlConnection;
  readonly readFont: Adapters['readFont'] = async (weight) => readFontFile(weight);
  readonly soundPlayer = new FakeSoundPlayer(this.fileStore);
  readonly system = new FakeSystem();
  readonly textRecognizer = new FakeTextRecognizer(this.fileStore);
  region: Region = {
    countryCode: 'US',
    currency: 'USD',
    decimalSeparator: '.',
    groupSeparator: ',',
    uses24HourClock: false,
  };
  private idCount = 0;

  constructor(localDateTime = '2027-01-08T12:00') {
    this.clock.setNow(localDateTime);
  }

  /** Returns sequential UUIDs, so that seeded tests are reproducible. */
  readonly generateId = (): string => {
    this.idCount += 1;
    return `00000000-0000-4000-8000-${String(this.idCount).padStart(12, '0')}`;
  };
}
