import type { CarOutline } from './carOutlines';
import type { Paint } from './paints';
import { createCirclesPath, type DrawingLayer, type Shape } from './shapes';
import { createWheelShapes, getWheelCenters } from './wheelShapes';

const WINDOW_REFLECTIONS_PATH = 'M262 10H300L252 120H214ZM176 10H190L142 120H128Z';

function createPaintReflections(shoulderY: number): Shape[] {
  return [
    { path: `M0 ${shoulderY - 6}c160 6 340 10 500 26v24c-160 -14 -340 -18 -500 -26Z`, gradient: 'highlight' },
    {
      path: `M150 ${shoulderY + 34}c70 12 140 16 200 16v4c-70 0 -140 -2 -200 -4Z`,
      fill: '#FFFFFF',
      opacity: 0.1,
    },
  ];
}

function createSillAndArches({ wheels, hasCladding }: CarOutline): Shape[] {
  const archesPath = createCirclesPath(getWheelCenters(wheels), wheels.radius + 9);
  if (hasCladding) {
    return [
      { path: 'M0 152L90 161H500V200H0Z', fill: '#141923' },
      { path: archesPath, fill: '#1B212D' },
    ];
  }
  return [
    { path: 'M0 166L90 174H500V200H0Z', fill: '#141923', opacity: 0.8 },
    { path: archesPath, stroke: '#FFFFFF', strokeWidth: 2.5, opacity: 0.2 },
  ];
}

function createBodyDetails(car: CarOutline): Shape[] {
  const wheelWellsPath = createCirclesPath(getWheelCenters(car.wheels), car.wheels.radius + 4.5);
  return [
    ...createPaintReflections(car.shoulderY),
    ...createSillAndArches(car),
    { path: car.doorSeams, stroke: '#000000', strokeWidth: 1, opacity: 0.32 },
    { path: car.windshields, fill: '#34496D' },
    { path: car.body, stroke: '#7C8799', strokeWidth: 1.6, opacity: 0.5 },
    { path: wheelWellsPath + car.airIntake, fill: '#04060A' },
    { path: car.headlight, fill: '#EAF4FF', stroke: '#141923', strokeWidth: 2 },
    { path: car.taillight, fill: '#F0343F', stroke: '#4A0C12', strokeWidth: 1.5 },
  ];
}

function createHandlesAndMirror({ handlePositions, mirrorPosition }: CarOutline, paint: Paint): Shape[] {
  const handlesPath = handlePositions
    .map(([x, y]) => `M${x + 2} ${y}h15c3 0 3 4 0 4h-15c-3 0 -3 -4 0 -4Z`)
    .join('');
  const [mirrorX, mirrorY] = mirrorPosition;
  const mirrorPath = `M${mirrorX} ${mirrorY + 3}c0 -5 5 -6 11 -4c5 2 8 6 7 10c-6 2 -16 1 -18 -2Z`;
  return [
    { path: handlesPath, fill: paint.light, stroke: paint.dark, strokeWidth: 0.6 },
    { path: mirrorPath, fill: paint.base, stroke: paint.dark, strokeWidth: 1 },
  ];
}

export function createCarLayers(car: CarOutline, paint: Paint): DrawingLayer[] {
  const roofRails: Shape[] = car.roofRail ? [{ path: car.roofRail, stroke: '#8B97AA', strokeWidth: 3 }] : [];
  return [
    { shapes: [...roofRails, { path: car.body, fill: paint.base, gradient: 'paint' }] },
    { clipPath: car.body, shapes: createBodyDetails(car) },
    {
      clipPath: car.sideWindows,
      shapes: [
        { path: car.sideWindows, fill: '#1E2B43', gradient: 'glass', stroke: '#0A0E16', strokeWidth: 3 },
        { path: WINDOW_REFLECTIONS_PATH, fill: '#FFFFFF', opacity: 0.07 },
        { path: car.pillars, stroke: '#05070C', strokeWidth: 9 },
      ],
    },
    { shapes: [...createHandlesAndMirror(car, paint), ...createWheelShapes(car.wheels)] },
  ];
}
