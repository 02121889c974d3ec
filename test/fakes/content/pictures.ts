import {drawSvg, MOUNTAIN_SHAPES, RING_SHAPES, SUNSET_SHAPES, toImageUri} from './svg';

export interface Picture {
  name: string;
  uri: string;
  base64: string;
  /** The `#RRGGBB` colors that its pixels have, in equal shares. */
  colors: readonly string[];
  qrCodes: readonly string[];
}

export function createPicture({
  name = 'Picture',
  colors = ['#808080'],
  qrCodes = [],
  base64 = drawSvg(colors, RING_SHAPES),
}: Partial<Omit<Picture, 'uri'>>): Picture {
  return {name, colors, qrCodes, base64, uri: toImageUri(base64)};
}

export function createSamplePictures(): Picture[] {
  return [
    {name: 'Sunset', colors: ['#5B2A86', '#F0627E', '#FFB36B'], shapes: SUNSET_SHAPES},
    {name: 'Mountains', colors: ['#0F4C75', '#5FB6C9'], shapes: MOUNTAIN_SHAPES},
    {name: 'Ripples', colors: ['#0B6E4F', '#9BD77B'], shapes: RING_SHAPES},
  ].map(({name, colors, shapes}) => createPicture({name, colors, base64: drawSvg(colors, shapes)}));
}
