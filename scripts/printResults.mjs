const HEADER = ['Measure', 'Figure', 'Target', 'Result', 'Note'];

const formatNumber = new Intl.NumberFormat('en', {maximumSignificantDigits: 3}).format;

/** A row without `min` or `max` only informs. */
function isMissed({value, min = -Infinity, max = Infinity}) {
  return !(value >= min && value <= max);
}

function formatCells(row) {
  const {name, value, unit = '', min, max, note = ''} = row;
  const formatAmount = amount => `${formatNumber(amount)} ${unit}`.trim();
  if (min === undefined && max === undefined) {
    return [name, formatAmount(value), '', '', note];
  }
  const target = min === undefined ? `≤ ${formatAmount(max)}` : `≥ ${formatAmount(min)}`;
  return [name, formatAmount(value), target, isMissed(row) ? 'MISS' : 'pass', note];
}

/** Prints `{name, value, unit, min, max, note}` rows as a Markdown table. A miss sets exit code 1. */
export function printResults(rows) {
  const lines = [HEADER, ...rows.map(formatCells)];
  const widths = HEADER.map((_, column) => Math.max(...lines.map(cells => cells[column].length)));
  const separator = widths.map(width => '-'.repeat(width));
  for (const cells of lines.toSpliced(1, 0, separator)) {
    console.log(`| ${cells.map((cell, column) => cell.padEnd(widths[column])).join(' | ')} |`);
  }
  if (rows.some(isMissed)) {
    process.exitCode = 1;
  }
}
