import { CANVAS, createCirclesPath, type Point, type Shape } from './shapes';

export interface Wheels {
  xPositions: readonly number[];
  radius: number;
}

// The lengths in this file are those of a wheel with this radius.
const REFERENCE_RADIUS = 36;
const SPOKE_ANGLES_IN_DEGREES = [14, 86, 158, 230, 302];
// prettier-ignore
const SPOKE_VERTICES: Point[] = [[-3, -3], [-7.5, -24], [-4.2, -25], [0, -9], [4.2, -25], [7.5, -24], [3, -3]];

export function getWheelCenters({ xPositions, radius }: Wheels): Point[] {
  return xPositions.map((x) => [x, CANVAS.groundY - radius]);
}

function createSpokePath([centerX, centerY]: Point, degrees: number, scale: number): string {
  const sine = scale * Math.sin((degrees * Math.PI) / 180);
  const cosine = scale * Math.cos((degrees * Math.PI) / 180);
  const vertices = SPOKE_VERTICES.map(
    ([x, y]) =>
      `${(centerX + x * cosine - y * sine).toFixed(1)} ${(centerY + x * sine + y * cosine).toFixed(1)}`,
  );
  return `M${vertices.join('L')}Z`;
}

/** Returns the tires, rims, brake discs, spokes and hubs. Each shape contains that part of every wheel. */
export function createWheelShapes(wheels: Wheels): Shape[] {
  const centers = getWheelCenters(wheels);
  const scale = wheels.radius / REFERENCE_RADIUS;
  const spokePaths = centers.flatMap((center) =>
    SPOKE_ANGLES_IN_DEGREES.map((degrees) => createSpokePath(center, degrees, scale)),
  );
  return [
    {
      path: createCirclesPath(centers, 35.5 * scale),
      fill: '#11151D',
      stroke: '#272E3B',
      strokeWidth: scale,
    },
    {
      path: createCirclesPath(centers, 25.5 * scale),
      fill: '#07090E',
      stroke: '#AEB9C9',
      strokeWidth: 2 * scale,
    },
    { path: createCirclesPath(centers, 17 * scale), fill: '#2B3341' },
    { path: spokePaths.join(''), fill: '#D3DBE7' },
    {
      path: createCirclesPath(centers, 4.25 * scale),
      fill: '#1B212C',
      stroke: '#D3DBE7',
      strokeWidth: 2.5 * scale,
    },
  ];
}
