import { LineCapStyle } from '@cantoo/pdf-lib';
import {
  compareByDate,
  countDaysBetween,
  toCalendarMonth,
  type CalendarDate,
} from '../../domain/common/calendarDate';
import { createChartScale } from '../../domain/common/chartScale';
import type { Formatter } from '../../domain/common/formatter';
import type { OdometerReading } from '../../domain/odometer/odometer';
import type { ServiceReport } from '../../domain/report/serviceReport';
import { PAGE_COLORS, PAGE_MARGIN, type PageWriter } from './PageWriter';

const CHART_HEIGHT = 104;
const TOP_GAP = 34;
const LABEL_HEIGHT = 14;

/** Draws the readings over time, with a dot for each visit. It draws nothing for fewer than two months of readings. */
export function writeOdometerChart(
  writer: PageWriter,
  { vehicle, readings, visits }: ServiceReport,
  { formatDistance, formatMonth }: Formatter,
): void {
  if (readings.length < 2) return;
  const visitReadings = visits.flatMap(({ date, odometer }) => (odometer === null ? [] : { date, odometer }));
  const allReadings = [...readings, ...visitReadings].sort(
    (first, second) => compareByDate(first, second) || first.odometer - second.odometer,
  );
  const [startDate = '', endDate = ''] = [allReadings[0]?.date, allReadings.at(-1)?.date];
  const odometers = allReadings.map(({ odometer }) => odometer);
  const [minOdometer, maxOdometer] = [Math.min(...odometers), Math.max(...odometers)];
  // A scale from 0 has finer steps, which fit better when the readings cover most of it.
  const scale = createChartScale(minOdometer < maxOdometer / 2 ? 0 : minOdometer, maxOdometer);
  const dayCount = countDaysBetween(startDate, endDate);
  const bottomY = writer.cursorY - TOP_GAP - CHART_HEIGHT;

  function getY(odometer: number): number {
    return bottomY + ((odometer - scale.min) / (scale.max - scale.min)) * CHART_HEIGHT;
  }

  /** Returns the coordinates of an SVG path, whose y axis points down. */
  function formatPoint({ date, odometer }: OdometerReading): string {
    const x = PAGE_MARGIN + (countDaysBetween(startDate, date) / dayCount) * writer.contentWidth;
    return `${x.toFixed(1)} ${(-getY(odometer)).toFixed(1)}`;
  }

  function drawMonth(date: CalendarDate, x: number, alignment: 'left' | 'right'): void {
    writer.drawLines(
      [{ text: formatMonth(toCalendarMonth(date), 'shortWithYear'), styleName: 'caption' }],
      x,
      bottomY - 5,
      alignment,
    );
  }

  for (const tick of scale.ticks) {
    writer.drawRule(getY(tick));
    // The line starts at the bottom left, so the lowest label is at the right.
    const isLowest = tick === scale.min;
    const lines = writer.breakLines(
      formatDistance(tick, vehicle.odometerUnit),
      'caption',
      writer.contentWidth,
    );
    writer.drawLines(
      lines,
      PAGE_MARGIN + (isLowest ? writer.contentWidth : 0),
      getY(tick) + LABEL_HEIGHT,
      isLowest ? 'right' : 'left',
    );
  }
  drawMonth(startDate, PAGE_MARGIN, 'left');
  drawMonth(endDate, PAGE_MARGIN + writer.contentWidth, 'right');

  // A reading below the previous one follows a replaced odometer, and starts a new line.
  const linePath = allReadings.map(
    (reading, index) =>
      `${reading.odometer < (odometers[index - 1] ?? Infinity) ? 'M' : 'L'}${formatPoint(reading)}`,
  );
  const dotsPath = visitReadings.map((reading) => `M${formatPoint(reading)}h0.01`);
  const strokeOptions = { x: 0, y: 0, borderLineCap: LineCapStyle.Round };
  writer.page.drawSvgPath(linePath.join(''), {
    ...strokeOptions,
    borderWidth: 2.5,
    borderColor: PAGE_COLORS.accent,
  });
  if (dotsPath.length > 0)
    writer.page.drawSvgPath(dotsPath.join(''), {
      ...strokeOptions,
      borderWidth: Math.min(7, writer.contentWidth / dotsPath.length / 1.5),
      borderColor: PAGE_COLORS.text,
    });
  writer.cursorY = bottomY - LABEL_HEIGHT - 5;
}
