import type {InstalledApp} from '../../../src/device/Apps';
import {drawSvg, toImageUri} from './svg';

const ICON_COLORS = [
  ['#4F8CFF', '#2F55D4'],
  ['#FF8A5B', '#E5484D'],
  ['#3DD598', '#12875C'],
  ['#B07CFF', '#6E3FD8'],
  ['#FFC24B', '#E8830C'],
  ['#5B6472', '#2A2F38'],
];

/** Paths on a 100×100 canvas, by label. Every other app gets `DEFAULT_GLYPH`. */
const GLYPHS: Record<string, string> = {
  Browser: 'M50 26a24 24 0 1 0 .1 0M26 50h48M50 26q-20 24 0 48q20-24 0-48',
  Calculator: 'M28 38h18M37 29v18M56 38h16M30 58l14 14M44 58 30 72M56 60h16M56 70h16',
  Camera: 'M26 38h12l4-7h16l4 7h12v32H26ZM50 44a9 9 0 1 0 .1 0',
  Clock: 'M50 26a24 24 0 1 0 .1 0M50 37v14l9 6',
  Messages: 'M27 31h46v32H46L34 73V63h-7Z',
  Notes: 'M31 27h38v46H31ZM40 41h20M40 51h20M40 61h10',
  Phone: 'M36 25h28v50H36ZM47 66h6',
  Podcasts: 'M30 44v12M40 34v32M50 27v46M60 38v24M70 45v10',
  Tunes: 'M44 66V32l26-5v34M37 59a7 7 0 1 0 .1 0M63 54a7 7 0 1 0 .1 0',
  Videos: 'M40 31l30 19-30 19Z',
  'Block Drop': 'M28 50h44v22H28ZM50 72V28h22v22',
  'Kart Rally': 'M32 75V27h38l-8 12 8 12H32',
};
const DEFAULT_GLYPH = 'M50 27 73 50 50 73 27 50Z';
const GAME_LABELS = ['Block Drop', 'Kart Rally'];

/** The package name defaults to `com.example.` and the label's letters and digits in lower case. */
export function createApp(fields: Partial<InstalledApp> & {label: string}): InstalledApp {
  const {label} = fields;
  const colorIndex = [...label].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const glyph = `<path d="${GLYPHS[label] ?? DEFAULT_GLYPH}" fill="none" stroke="#FFF" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>`;
  return {
    packageName: `com.example.${label.toLowerCase().replace(/[^a-z0-9]/g, '')}`,
    iconUri: toImageUri(drawSvg(ICON_COLORS[colorIndex % ICON_COLORS.length] ?? [], glyph)),
    isGame: GAME_LABELS.includes(label),
    ...fields,
  };
}

export function createSampleApps(): InstalledApp[] {
  return Object.keys(GLYPHS).map(label => createApp({label}));
}
