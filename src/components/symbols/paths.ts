import { range } from 'es-toolkit';

import { rotatePoint } from '@/domain/geometry/point';

/** Returns SVG path data, like every `trace` function. */
export function traceRect(
  x: number,
  y: number,
  width: number,
  height: number,
  topRadius = 0,
  bottomRadius = topRadius,
): string {
  const right = x + width;
  const bottom = y + height;
  const topArc = topRadius > 0 ? `A${topRadius} ${topRadius} 0 0 1 ` : 'L';
  const bottomArc = bottomRadius > 0 ? `A${bottomRadius} ${bottomRadius} 0 0 1 ` : 'L';
  return [
    `M${x + topRadius} ${y}`,
    `H${right - topRadius} ${topArc}${right} ${y + topRadius}`,
    `V${bottom - bottomRadius} ${bottomArc}${right - bottomRadius} ${bottom}`,
    `H${x + bottomRadius} ${bottomArc}${x} ${bottom - bottomRadius}`,
    `V${y + topRadius} ${topArc}${x + topRadius} ${y} Z`,
  ].join(' ');
}

export function traceCircle(centerX: number, centerY: number, radius: number): string {
  const left = `${centerX - radius} ${centerY}`;
  const right = `${centerX + radius} ${centerY}`;
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M${left} ${arc} ${right} ${arc} ${left} Z`;
}

/** Returns a function that formats an offset from the pivot, rotated by `degrees`, as "x y". */
function createPointFormatter(pivotX: number, pivotY: number, degrees: number) {
  return (offsetX: number, offsetY: number) => {
    const point = { x: pivotX + offsetX, y: pivotY + offsetY };
    const { x, y } = rotatePoint(point, degrees, { x: pivotX, y: pivotY });
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
}

/** Traces a scatter cushion of about 32 × 22 units. */
export function traceCushion(centerX: number, centerY: number, degrees: number): string {
  const formatPoint = createPointFormatter(centerX, centerY, degrees);
  return [
    `M${formatPoint(-16, -9)}`,
    `Q${formatPoint(0, -14)} ${formatPoint(16, -9)}`,
    `Q${formatPoint(14, 0)} ${formatPoint(16, 9)}`,
    `Q${formatPoint(0, 14)} ${formatPoint(-16, 9)}`,
    `Q${formatPoint(-14, 0)} ${formatPoint(-16, -9)} Z`,
  ].join(' ');
}

/** Traces a garment of 8 × 38 units on its hanger. */
export function traceGarment(centerX: number, centerY: number, degrees: number): string {
  const formatPoint = createPointFormatter(centerX, centerY, degrees);
  return [
    `M${formatPoint(-2.5, -17)}`,
    `Q${formatPoint(0, -21)} ${formatPoint(2.5, -17)}`,
    `Q${formatPoint(5.5, 0)} ${formatPoint(2.5, 17)}`,
    `Q${formatPoint(0, 21)} ${formatPoint(-2.5, 17)}`,
    `Q${formatPoint(-5.5, 0)} ${formatPoint(-2.5, -17)} Z`,
  ].join(' ');
}

/** `count` evenly spaced copies of a shape around (`x`, `y`). At 0 degrees a shape points up. */
interface RadialPattern {
  readonly x: number;
  readonly y: number;
  readonly count: number;
  readonly innerRadius?: number;
  readonly outerRadius: number;
  readonly startDegrees?: number;
}

function createRadialFormatters({ x, y, count, startDegrees = 0 }: RadialPattern) {
  return range(count).map((index) =>
    createPointFormatter(x, y, startDegrees + (index * 360) / count),
  );
}

export function traceRays(pattern: RadialPattern): string {
  const { innerRadius = 0, outerRadius } = pattern;
  return createRadialFormatters(pattern)
    .map((formatPoint) => `M${formatPoint(0, -innerRadius)} L${formatPoint(0, -outerRadius)}`)
    .join(' ');
}

/** Traces V shapes whose tips point at the centre. */
export function traceChevrons(pattern: RadialPattern): string {
  const { innerRadius = 0, outerRadius } = pattern;
  const halfWidth = outerRadius - innerRadius;
  return createRadialFormatters(pattern)
    .flatMap((formatPoint) => [
      `M${formatPoint(-halfWidth, -outerRadius)}`,
      `L${formatPoint(0, -innerRadius)}`,
      `L${formatPoint(halfWidth, -outerRadius)}`,
    ])
    .join(' ');
}

/** Traces leaves that meet at the centre. */
export function traceLeaves(pattern: Omit<RadialPattern, 'innerRadius'>): string {
  const { outerRadius } = pattern;
  const controlX = outerRadius * 0.42;
  const controlY = -outerRadius * 0.68;
  return createRadialFormatters(pattern)
    .flatMap((formatPoint) => [
      `M${formatPoint(0, 0)}`,
      `Q${formatPoint(-controlX, controlY)} ${formatPoint(0, -outerRadius)}`,
      `Q${formatPoint(controlX, controlY)} ${formatPoint(0, 0)} Z`,
    ])
    .join(' ');
}
