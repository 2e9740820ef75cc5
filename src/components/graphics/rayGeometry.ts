interface LineCoordinates {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
}

/** Returns a radial line around the origin, at `turnFraction` of a clockwise turn from the top. */
export function getRayCoordinates(
  turnFraction: number,
  innerRadius: number,
  outerRadius: number,
): LineCoordinates {
  const x = Math.sin(turnFraction * 2 * Math.PI);
  const y = -Math.cos(turnFraction * 2 * Math.PI);
  return { x1: x * innerRadius, y1: y * innerRadius, x2: x * outerRadius, y2: y * outerRadius };
}
