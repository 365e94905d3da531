import type { Paint } from './paints';
import { createCirclesPath, type DrawingLayer, type Shape } from './shapes';
import { createWheelShapes, type Wheels } from './wheelShapes';

const WHEELS: Wheels = { xPositions: [142, 360], radius: 48 };

const FRAME: Shape[] = [
  { path: 'M142 150L222 138', stroke: '#566176', strokeWidth: 11 },
  { path: 'M196 138L214 92', stroke: '#C58A1B', strokeWidth: 7 },
  { path: 'M150 70L222 104L226 140M222 104L312 56', stroke: '#3B4557', strokeWidth: 7 },
];

const ENGINE: Shape[] = [
  {
    path: 'M222 108L284 88L302 112L296 150C294 160 286 166 274 166H232C222 166 216 158 216 148Z',
    fill: '#2B3341',
  },
  { path: 'M258 106L288 96M262 114L293 104M266 122L297 112', stroke: '#7C8799', strokeWidth: 2.5 },
  { path: createCirclesPath([[248, 141]], 12.5), stroke: '#566176', strokeWidth: 7 },
];

const EXHAUST: Shape[] = [
  { path: 'M298 118C312 136 306 170 282 171H226L196 160', stroke: '#AEB9C9', strokeWidth: 6 },
  { path: 'M198 160L146 134', stroke: '#C6CFDC', strokeWidth: 15 },
  { path: 'M148 135L142 132', stroke: '#2B3341', strokeWidth: 12 },
];

const FORK_AND_HANDLEBAR: Shape[] = [
  { path: 'M360 150L334 96', stroke: '#C6CFDC', strokeWidth: 7 },
  { path: 'M336 100L310 44', stroke: '#C58A1B', strokeWidth: 10 },
  { path: 'M310 44L304 30L284 28M304 30L308 14', stroke: '#7C8799', strokeWidth: 4 },
  { path: 'M292 28L278 28', stroke: '#2B3341', strokeWidth: 7 },
  { path: 'M309 9V13', stroke: '#566176', strokeWidth: 10 },
];

const SEAT: Shape = {
  path: 'M116 46C136 46 154 52 166 60C186 68 206 68 222 64L226 82C190 82 150 66 114 53Z',
  fill: '#2B3341',
};
const TANK_REFLECTION: Shape = {
  path: 'M234 60C250 49 276 48 298 58',
  stroke: '#FFFFFF',
  strokeWidth: 3,
  opacity: 0.4,
};
const TAILLIGHT: Shape = { path: 'M93 48L104 50L104 60L97 58Z', fill: '#F0343F' };
const HEADLIGHT: Shape = { path: 'M345 56C349 60 351 64 352 68L343 78L339 68Z', fill: '#EAF4FF' };

const TAIL_PATH = 'M94 48C124 52 160 66 190 74L226 80L220 98C180 94 132 76 98 58Z';
const TANK_PATH =
  'M216 70C226 50 248 40 272 42C292 44 306 52 312 62L304 90C296 100 284 98 272 92C252 96 232 94 220 88Z';
const FENDER_PATH = 'M324 110C338 94 368 90 392 104L388 108C368 99 344 101 329 115Z';
const FAIRING_PATH = 'M322 42C336 42 348 54 352 68L342 80L328 70Z';

export function createMotorcycleLayers(paint: Paint): DrawingLayer[] {
  const shapes: Shape[] = [
    ...createWheelShapes(WHEELS),
    ...FRAME,
    ...ENGINE,
    ...EXHAUST,
    { path: TAIL_PATH, fill: paint.base, gradient: 'paint' },
    TAILLIGHT,
    SEAT,
    { path: TANK_PATH, fill: paint.base, gradient: 'paint' },
    TANK_REFLECTION,
    ...FORK_AND_HANDLEBAR,
    { path: FENDER_PATH, fill: paint.base },
    { path: FAIRING_PATH, fill: paint.base, gradient: 'paint' },
    HEADLIGHT,
  ];
  return [{ shapes }];
}
