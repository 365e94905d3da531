import {
  clip,
  concatTransformationMatrix,
  drawSvgPath,
  endPath,
  LineCapStyle,
  popGraphicsState,
  pushGraphicsState,
  type PDFOperator,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { CANVAS, type Shape } from '../../domain/vehicles/drawing/shapes';
import { createVehicleLayers } from '../../domain/vehicles/drawing/vehicleLayers';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { PAGE_COLORS, toPdfColor } from './PageWriter';

/** Returns the operators that construct `path`, without those that transform or paint it. */
function listPathOperators(path: string): PDFOperator[] {
  const operators = drawSvgPath(path, {
    x: 0,
    y: 0,
    scale: 1,
    color: PAGE_COLORS.text,
    borderColor: undefined,
    borderWidth: 0,
  });
  return operators.filter((operator) => /(^| )[mlcvyh]$/.test(operator.toString()));
}

function drawShape(page: PDFPage, { path, fill, stroke, strokeWidth, opacity }: Shape): void {
  // A shape with neither is a gradient highlight, which the report leaves out.
  if (!fill && !stroke) return;
  page.drawSvgPath(path, {
    x: 0,
    y: 0,
    opacity,
    borderOpacity: opacity,
    color: fill ? toPdfColor(fill) : undefined,
    borderColor: stroke ? toPdfColor(stroke) : undefined,
    borderWidth: strokeWidth,
    borderLineCap: LineCapStyle.Round,
  });
}

/** Draws the vehicle's side view, `width` points wide, with its top left corner at `x` and `topY`. */
export function drawVehicle(
  page: PDFPage,
  { bodyType, color }: Vehicle,
  { x, topY, width }: { x: number; topY: number; width: number },
): void {
  const scale = width / CANVAS.width;
  const flipVertically = concatTransformationMatrix(1, 0, 0, -1, 0, 0);
  for (const { clipPath, shapes } of createVehicleLayers(bodyType, color)) {
    page.pushOperators(pushGraphicsState(), concatTransformationMatrix(scale, 0, 0, scale, x, topY));
    // `page.drawSvgPath` flips the y axis itself, so the flip for the clip path is reversed after it.
    if (clipPath)
      page.pushOperators(flipVertically, ...listPathOperators(clipPath), clip(), endPath(), flipVertically);
    for (const shape of shapes) drawShape(page, shape);
    page.pushOperators(popGraphicsState());
  }
}
