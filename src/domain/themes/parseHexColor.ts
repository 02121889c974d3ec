import {colord} from 'colord';
import {formatHexColor} from './color';

const HEX_DIGITS = /^(?:#*|0x)([0-9a-f]{3}|[0-9a-f]{6});?$/i;
const SPACES_AND_FORMAT_CHARACTERS = /[\s\p{Cf}]/gu;

/**
 * Reads a typed or pasted color, such as `#abc` or ` AABBCC`, as `#RRGGBB`; otherwise null. Eight
 * digits are refused: Android puts the alpha first and CSS last.
 */
export function parseHexColor(text: string): string | null {
  const compactText = text.normalize('NFKC').replace(SPACES_AND_FORMAT_CHARACTERS, '');
  const digits = HEX_DIGITS.exec(compactText)?.[1];
  return digits ? formatHexColor(colord(`#${digits}`)) : null;
}
