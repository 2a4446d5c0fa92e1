type DrawShape = (x: number, y: number, radius: number) => string;

const drawCircle: DrawShape = (x, y, r) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

const drawDiamond: DrawShape = (x, y, r) =>
  `M${x} ${y - 1.3 * r}L${x + r} ${y}L${x} ${y + 1.3 * r}L${x - r} ${y}Z`;

/** A negative radius draws it pointing down. */
const drawTriangle: DrawShape = (x, y, r) =>
  `M${x} ${y - 1.2 * r}L${x + 1.25 * r} ${y + r}H${x - 1.25 * r}Z`;

function drawRectangle(x: number, y: number, halfWidth: number, halfHeight: number): string {
  return `M${x - halfWidth} ${y - halfHeight}H${x + halfWidth}V${y + halfHeight}H${x - halfWidth}Z`;
}

const SHAPES = {
  dot: drawCircle,
  ring: drawCircle,
  diamond: drawDiamond,
  hollowDiamond: drawDiamond,
  triangleUp: drawTriangle,
  triangleDown: (x, y, r) => drawTriangle(x, y, -r),
  hollowSquare: (x, y, r) => drawRectangle(x, y, r, r),
  line: (x, y, r) => drawRectangle(x, y, 2 * r, r / 3),
  cross: (x, y, r) => drawRectangle(x, y, 1.2 * r, r / 2.5) + drawRectangle(x, y, r / 2.5, 1.2 * r),
} satisfies Record<string, DrawShape>;

export type MarkerShape = keyof typeof SHAPES;

export function isHollowShape(shape: MarkerShape): boolean {
  return shape === 'ring' || shape === 'hollowDiamond' || shape === 'hollowSquare';
}

/** Returns SVG path data for a marker centered on (`x`, `y`). */
export function getMarkerPath(marker: {
  shape: MarkerShape;
  x: number;
  y: number;
  radius: number;
}): string {
  return SHAPES[marker.shape](marker.x, marker.y, marker.radius);
}
