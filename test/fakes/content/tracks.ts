import {drawSvg, MOUNTAIN_SHAPES, RING_SHAPES, SUNSET_SHAPES, toImageUri} from './svg';

export function createPlaylist() {
  return [
    {
      title: 'Golden Hour Drive',
      artist: 'Marlow Coast',
      durationMs: 214_000,
      artworkUri: toImageUri(drawSvg(['#6A2C91', '#F2557A', '#FFB056'], SUNSET_SHAPES)),
    },
    {
      title: 'Low Orbit',
      artist: 'The Paper Satellites',
      durationMs: 187_000,
      artworkUri: toImageUri(drawSvg(['#141E61', '#7B4DFF'], RING_SHAPES)),
    },
    {
      title: 'North of the Tree Line',
      artist: 'Ines Halvard',
      durationMs: 252_000,
      artworkUri: toImageUri(drawSvg(['#0B5563', '#8FE0C6'], MOUNTAIN_SHAPES)),
    },
  ] as const;
}
