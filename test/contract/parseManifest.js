import {XMLParser} from 'fast-xml-parser';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Every element is an array. Attributes keep their prefix, as in `android:name`. Throws on bad XML. */
export function parseManifest(text) {
  return parser.parse(text, true).manifest[0];
}
