import {base64, utf8} from '@scure/base';

/** Draws `shapes` on a 100×100 gradient and returns the SVG file in Base64. */
export function drawSvg(colors: readonly string[], shapes: string): string {
  const stops = colors
    .map((color, index) => {
      const offset = index / Math.max(1, colors.length - 1);
      return `<stop offset="${offset}" stop-color="${color}"/>`;
    })
    .join('');
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">' +
    `<linearGradient id="fill" x2="0.4" y2="1">${stops}</linearGradient>` +
    `<rect width="100" height="100" fill="url(#fill)"/>${shapes}</svg>`;
  return base64.encode(utf8.decode(svg));
}

const SVG_BASE64_PREFIX = 'PHN2Zy';

export function toImageUri(imageBase64: string): string {
  const mimeType = imageBase64.startsWith(SVG_BASE64_PREFIX) ? 'image/svg+xml' : 'image/jpeg';
  return `data:${mimeType};base64,${imageBase64}`;
}

export const SUNSET_SHAPES =
  '<circle cx="62" cy="46" r="17" fill="#FFF3D6" opacity=".92"/>' +
  '<path d="M0 66Q22 50 46 64T100 58V100H0Z" fill="#1B1035" opacity=".45"/>' +
  '<path d="M0 82Q30 66 58 79T100 76V100H0Z" fill="#1B1035" opacity=".8"/>';

export const RING_SHAPES = [12, 22, 32, 42]
  .map(
    radius =>
      `<circle cx="50" cy="50" r="${radius}" fill="none" stroke="#FFF" stroke-width="3" opacity="${1 - radius / 50}"/>`,
  )
  .join('');

export const MOUNTAIN_SHAPES =
  '<circle cx="76" cy="24" r="8" fill="#FFF" opacity=".9"/>' +
  '<path d="M0 78 30 36 52 66 68 48 100 84V100H0Z" fill="#06202B" opacity=".5"/>' +
  '<path d="M0 92 22 68 44 86 70 66 100 94V100H0Z" fill="#06202B" opacity=".85"/>';
