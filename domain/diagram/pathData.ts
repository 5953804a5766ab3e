import type { Bounds } from '@/domain/geometry/points';
import type { Point } from '@/domain/schemas/play';

export function formatPoint(point: Point): string {
  'worklet';
  return `${Math.round(point[0] * 100) / 100} ${Math.round(point[1] * 100) / 100}`;
}

export function formatPolyline(points: Point[]): string {
  'worklet';
  return `M${points.map(formatPoint).join('L')}`;
}

export function formatPolygon(points: Point[]): string {
  return `${formatPolyline(points)}Z`;
}

/** Formats a clockwise arc of at most 180°. */
export function formatArc(start: Point, end: Point, radius: number): string {
  return `M${formatPoint(start)}A${formatPoint([radius, radius])} 0 0 1 ${formatPoint(end)}`;
}

export function formatCircle(centre: Point, radius: number): string {
  const arc = `A${formatPoint([radius, radius])} 0 0 1 `;
  const left = formatPoint([centre[0] - radius, centre[1]]);
  const right = formatPoint([centre[0] + radius, centre[1]]);
  return `M${left}${arc}${right}${arc}${left}Z`;
}

export function formatRoundedRectangle({ minX, maxX, minY, maxY }: Bounds, radius: number): string {
  const arc = `A${formatPoint([radius, radius])} 0 0 1 `;
  return [
    `M${formatPoint([minX, minY + radius])}${arc}${formatPoint([minX + radius, minY])}`,
    `L${formatPoint([maxX - radius, minY])}${arc}${formatPoint([maxX, minY + radius])}`,
    `L${formatPoint([maxX, maxY - radius])}${arc}${formatPoint([maxX - radius, maxY])}`,
    `L${formatPoint([minX + radius, maxY])}${arc}${formatPoint([minX, maxY - radius])}Z`,
  ].join('');
}
