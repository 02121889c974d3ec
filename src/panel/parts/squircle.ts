const EXPONENT = 4;
const POINT_COUNT = 72;

function getCoordinate(sinusoid: number): string {
  return (50 + 49 * Math.sign(sinusoid) * Math.abs(sinusoid) ** (2 / EXPONENT)).toFixed(2);
}

function createSquirclePath(): string {
  const points = Array.from({length: POINT_COUNT}, (_, index) => {
    const angle = (2 * Math.PI * index) / POINT_COUNT;
    return `${getCoordinate(Math.cos(angle))} ${getCoordinate(Math.sin(angle))}`;
  });
  return `M${points.join('L')}Z`;
}

/** The superellipse |x|⁴ + |y|⁴ = 1 in a 100×100 box, with room for a stroke. */
export const SQUIRCLE_PATH = createSquirclePath();
