import { PDFDocument } from '@cantoo/pdf-lib';
import { listAttachments } from '../../db/attachments/attachmentRepository';
import type { SqlReader } from '../../db/database';
import { loadServiceReport } from '../../db/report/reportQuery';
import { MIN_DATE } from '../../domain/common/calendarDate';
import { createFormatter, type Formatter } from '../../domain/common/formatter';
import { listFileNameWords, SHARED_FILE_DIRECTORY } from '../../domain/common/storedFiles';
import { joinDetails } from '../../domain/common/text';
import { formatVisitTitle } from '../../domain/maintenance/serviceRecord';
import {
  getPageSize,
  type ReportOptions,
  type ReportVisit,
  type ServiceReport,
} from '../../domain/report/serviceReport';
import { CANVAS } from '../../domain/vehicles/drawing/shapes';
import { formatVehicleModel, type Vehicle } from '../../domain/vehicles/vehicle';
import { createProgressReporter, type TaskMonitor } from '../../lib/taskMonitor';
import { getToday, type Services } from '../services';
import { appendReceipts, type Receipt } from './appendReceipts';
import { drawVehicle } from './drawVehicle';
import { PAGE_MARGIN, PageWriter } from './PageWriter';
import { addFont, attachFontFile } from './reportFonts';
import { writeOdometerChart } from './writeOdometerChart';
import { writeTable, type TableRow } from './writeTable';

const DRAWING_WIDTH = 190;
// The units of progress besides rows and receipts: loading, the heading, the chart, the footers and the fonts.
const FIXED_STEP_COUNT = 5;

export interface ReportFile {
  uri: string;
  pageCount: number;
  /** The texts that the font cannot draw. */
  omittedTexts: string[];
  omittedReceiptCount: number;
}

function getTitle(vehicle: Vehicle): string {
  return formatVehicleModel(vehicle) || vehicle.nickname;
}

function writeHeading(writer: PageWriter, { vehicle, readings }: ServiceReport, formatter: Formatter): void {
  const topY = writer.cursorY;
  const textWidth = writer.contentWidth - DRAWING_WIDTH;
  const lastReading = readings.at(-1);
  drawVehicle(writer.page, vehicle, { x: PAGE_MARGIN + textWidth, topY, width: DRAWING_WIDTH });
  writer.writeParagraph('SERVICE HISTORY', 'label');
  writer.writeParagraph(getTitle(vehicle), 'title', textWidth);
  writer.writeParagraph(vehicle.vin && `VIN ${vehicle.vin}`, 'lead');
  if (lastReading)
    writer.writeParagraph(
      `${formatter.formatOdometer(vehicle)} on ${formatter.formatDate(lastReading.date)}`,
      'lead',
    );
  writer.cursorY = Math.min(writer.cursorY, topY - (DRAWING_WIDTH * CANVAS.height) / CANVAS.width);
}

function listVisitRows(
  { vehicle, visits }: ServiceReport,
  options: ReportOptions,
  formatter: Formatter,
): TableRow[] {
  if (visits.length === 0) return [{ date: null, odometer: null, title: 'No visits recorded' }];
  return visits.map((visit) => ({
    date: formatter.formatDate(visit.date),
    odometer: visit.odometer === null ? null : formatter.formatDistance(visit.odometer, vehicle.odometerUnit),
    title: formatVisitTitle(visit),
    details: [visit.workshop, options.includesNotes && !visit.hasPrivateJobs ? visit.notes : null],
    price:
      options.includesPrices && !visit.hasPrivateJobs && visit.cost
        ? formatter.formatMoney(visit.cost)
        : null,
  }));
}

function listDueRows({ vehicle, openReminders }: ServiceReport, formatter: Formatter): TableRow[] {
  return openReminders.map(({ title, dueDate, dueOdometer }) => ({
    date: dueDate && formatter.formatDate(dueDate),
    odometer: dueOdometer === null ? null : formatter.formatDistance(dueOdometer, vehicle.odometerUnit),
    title,
  }));
}

async function listReceipts(
  sql: SqlReader,
  visits: ReportVisit[],
  { formatDate }: Formatter,
): Promise<Receipt[]> {
  const receipts: Receipt[] = [];
  for (const visit of visits.filter(({ hasPrivateJobs }) => !hasPrivateJobs)) {
    for (const attachment of await listAttachments(sql, { serviceRecordId: visit.id })) {
      receipts.push({ attachment, caption: joinDetails([formatDate(visit.date), formatVisitTitle(visit)]) });
    }
  }
  return receipts;
}

function writeFooters(writer: PageWriter, dateText: string): void {
  const pages = writer.pdf.getPages();
  for (const page of writer.ownPages) {
    const text = joinDetails([
      'From the owner’s records in Dashkeep',
      dateText,
      `Page ${pages.indexOf(page) + 1} of ${pages.length}`,
    ]);
    writer.page = page;
    writer.drawLines([{ text, styleName: 'caption' }], PAGE_MARGIN, PAGE_MARGIN);
  }
}

/** Each report has its own directory, because the viewer reloads a file only when its URI changes. */
function createReportUri({ fileStore, generateId }: Services, vehicle: Vehicle): string {
  const fileName = [...listFileNameWords(getTitle(vehicle)), 'service-history.pdf'].join('-');
  return fileStore.getCacheUri(`${SHARED_FILE_DIRECTORY}/${generateId()}/${fileName}`);
}

/** Writes the vehicle's service report as a PDF in the cache directory. */
export async function createReportFile(
  services: Services,
  vehicleId: string,
  options: ReportOptions,
  monitor: TaskMonitor,
): Promise<ReportFile> {
  const { database, fileStore, readFont, region } = services;
  const today = getToday(services);
  // The formatter omits the year of the date that it is given, so MIN_DATE makes it print every year.
  const formatter = createFormatter(region, MIN_DATE);
  const report = await database.read((sql) => loadServiceReport(sql, vehicleId, today));
  const receipts = options.includesReceipts
    ? await database.read((sql) => listReceipts(sql, report.visits, formatter))
    : [];
  const [visitRows, dueRows] = [listVisitRows(report, options, formatter), listDueRows(report, formatter)];
  const reportProgress = createProgressReporter(
    monitor,
    FIXED_STEP_COUNT + visitRows.length + dueRows.length + receipts.length,
  );
  await reportProgress(1);

  const pdf = await PDFDocument.create();
  pdf.setTitle(`${getTitle(report.vehicle)} service history`);
  pdf.setCreator('Dashkeep');
  const fonts = {
    medium: await addFont(pdf, 'medium'),
    bold: await addFont(pdf, 'bold'),
  };
  const writer = new PageWriter(pdf, fonts, getPageSize(region));
  writeHeading(writer, report, formatter);
  await reportProgress(1);
  writeOdometerChart(writer, report, formatter);
  await reportProgress(1);
  await writeTable(writer, 'Visits', visitRows, reportProgress);
  await writeTable(writer, 'Due next', dueRows, reportProgress);
  const omittedReceiptCount = await appendReceipts(services, writer, receipts, reportProgress);
  writeFooters(writer, formatter.formatDate(today));
  await reportProgress(1);
  await attachFontFile(pdf, fonts.medium, await readFont('medium'));
  await attachFontFile(pdf, fonts.bold, await readFont('bold'));
  await reportProgress(1);

  const uri = createReportUri(services, report.vehicle);
  await fileStore.writeBytes(uri, await pdf.save({ useObjectStreams: false, objectsPerTick: 4 }));
  return { uri, pageCount: pdf.getPageCount(), omittedTexts: [...writer.omittedTexts], omittedReceiptCount };
}
