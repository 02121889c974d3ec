import {hexFromArgb, isOpaque, QuantizerCelebi} from '@material/material-color-utilities';

const CLUSTER_COUNT = 6;
const TRANSPARENT_IMAGE_COLOR = '#808080';

/** The mean color, as `#RRGGBB`, of the largest cluster of similar opaque pixels. */
export function findDominantColor(argbPixels: readonly number[]): string {
  const pixelCounts = QuantizerCelebi.quantize(argbPixels.filter(isOpaque), CLUSTER_COUNT);
  const [largestCluster] = [...pixelCounts].sort(([, first], [, second]) => second - first);
  return largestCluster ? hexFromArgb(largestCluster[0]).toUpperCase() : TRANSPARENT_IMAGE_COLOR;
}
