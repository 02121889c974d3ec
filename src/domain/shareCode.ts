import {base64urlnopad, utf8} from '@scure/base';
import * as v from 'valibot';
import type {Theme} from './theme';
import {findShareCodePayloads} from './themes/findShareCodePayloads';
import {SharedThemeSchema, type SharedTheme} from './themes/sharedTheme';

const SHARE_CODE_PREFIX = 'CC1.';
const MAX_SHARE_CODE_LENGTH = 2_000;
const MAX_PAYLOAD_LENGTH = MAX_SHARE_CODE_LENGTH - SHARE_CODE_PREFIX.length;

/** Leaves room for a message around a code, and for the characters that a chat app inserts. */
export const MAX_SHARE_TEXT_LENGTH = 20_000;

/** A JSON object without nested objects, up to the first closing brace outside a string. */
const LEADING_JSON_OBJECT = /^\{(?:"(?:[^"\\]|\\.)*"|[^"}])*\}/;

export type ShareCodeResult =
  {ok: true; theme: SharedTheme} | {ok: false; reason: 'tooLong' | 'noCode' | 'invalidTheme'};

export function encodeShareCode(theme: Theme): string {
  const json = JSON.stringify(v.parse(SharedThemeSchema, theme));
  return SHARE_CODE_PREFIX + base64urlnopad.encode(utf8.decode(json));
}

/** Words that follow a code are base64url too, so the JSON's closing brace marks the code's end. */
function parseLeadingJson(payload: string): unknown {
  const bounded = payload.slice(0, MAX_PAYLOAD_LENGTH);
  const bytes = base64urlnopad.decode(bounded.padEnd(Math.ceil(bounded.length / 4) * 4, 'A'));
  const jsonByteCount = LEADING_JSON_OBJECT.exec(String.fromCharCode(...bytes))?.[0].length ?? 0;
  try {
    return JSON.parse(utf8.encode(bytes.subarray(0, jsonByteCount)));
  } catch {
    return null;
  }
}

/** Decodes the first valid code in `text`. Never throws. */
export function decodeShareCode(text: string): ShareCodeResult {
  if (text.length > MAX_SHARE_TEXT_LENGTH) {
    return {ok: false, reason: 'tooLong'};
  }
  const payloads = findShareCodePayloads(text);
  for (const payload of payloads) {
    const result = v.safeParse(SharedThemeSchema, parseLeadingJson(payload));
    if (result.success) {
      return {ok: true, theme: result.output};
    }
  }
  return {ok: false, reason: payloads.length > 0 ? 'invalidTheme' : 'noCode'};
}
