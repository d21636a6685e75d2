import type { Meaning } from '../words/language';
import { isFree, isTime, means, splitBy, type Token } from './token';

const LONGEST_HEADING_WORDS = 4;
const MOST_ROWS_APART = 6;
const FEWEST_STACKED_HEADINGS = 3;
const MIN_COLUMN_COUNT = 3;
const CODE = /^(?=.*\d).{3,}$|^[A-Z]{6}$/;

/** Gives each token in a table the meanings of its column's heading. */
export function findHeadings(tokens: Token[]): void {
  const lines = splitBy('line', tokens);
  lines.forEach((line, index) => alignOuterColumns(line, lines[index + 1] ?? []));
  findRowHeadings(lines);
  findStackedHeadings(lines);
}

/** In a table whose column gaps were lost, the codes at each end of a row still align with their labels. */
function alignOuterColumns(header: Token[], row: Token[]): void {
  const labels = header.filter((token) => isLabel(token) && !means(token, 'plain', 'number'));
  const isHeader =
    cellCount(header) === 1 &&
    labels.length >= Math.max(MIN_COLUMN_COUNT, header.length / 2) &&
    !header.some(({ key }) => /\d/.test(key));
  if (!isHeader) return;
  const columns = header.filter((token) => !means(token, 'number'));
  alignLeadingCodes(columns, row);
  alignLeadingCodes(columns.slice(-1), row.slice(1).slice(-1));
}

function alignLeadingCodes(columns: Token[], row: Token[]): void {
  for (const [index, token] of row.entries()) {
    if (!isFree(token) || !CODE.test(token.text)) return;
    token.heading = columns[index]?.meanings ?? [];
  }
}

function findRowHeadings(lines: Token[][]): void {
  let [header, lastUsed]: [Token[], number] = [[], 0];
  lines.forEach((line, index) => {
    if (
      line.some(
        ({ lead, cell }, position) =>
          position > 0 && (lead === ': ' || (lead === ':\t' && cell === 1 && !isLabels(line))),
      )
    )
      return;
    if (
      line.length > 1 &&
      isLabels(line) &&
      (cellCount(line) > 1 ||
        timeLabels(line).length > 1 ||
        isWordForWord(line, lines[index + 1] ?? []))
    ) {
      [header, lastUsed] = [line, index];
    } else if (index - lastUsed <= MOST_ROWS_APART && applyHeader(header, line)) {
      lastUsed = index;
    }
  });
}

/** By cell where the row has the header's shape, or else by matching its times to the labels of times. */
function applyHeader(header: Token[], row: Token[]): boolean {
  const spareCells = cellCount(row) - cellCount(header);
  if (
    cellCount(header) > 1 &&
    (spareCells === 0 || (spareCells === 1 && !/\d/.test(row.at(-1)?.key ?? '')))
  ) {
    const byCell: Meaning[][] = [];
    for (const { cell, meanings } of header) (byCell[cell] ??= []).push(...meanings);
    for (const token of row) token.heading = byCell[token.cell] ?? [];
    return true;
  }
  if (isWordForWord(header, row)) {
    row.forEach((token, index) => (token.heading = header[index]?.meanings ?? []));
    return true;
  }
  const [labels, times] = [timeLabels(header), row.filter(isTime)];
  if (times.length < 2 || times.length !== labels.length) return false;
  times.forEach((time, index) => (time.heading = labels[index]?.meanings ?? []));
  return true;
}

/** A table copied from a page often comes as one cell a line: all the headings, then the values. */
function findStackedHeadings(lines: Token[][]): void {
  let stack: Token[][] = [];
  lines.forEach((line, index) => {
    if (cellCount(line) === 1 && line.length <= LONGEST_HEADING_WORDS && line.every(isLabel)) {
      stack.push(line);
      return;
    }
    if (stack.length >= FEWEST_STACKED_HEADINGS) {
      stack.forEach((heading, offset) => {
        const [value, ...rest] = lines[index + offset] ?? [];
        if (value && rest.length === 0) value.heading = heading.flatMap(({ meanings }) => meanings);
      });
    }
    stack = [];
  });
}

/** "Train Coach Seat" above "9114 7 55", with the gaps between the columns lost. */
function isWordForWord(header: Token[], row: Token[]): boolean {
  return (
    header.length === row.length && header.length > 2 && row.every(({ key }) => /\d/.test(key))
  );
}

function isLabel({ meanings }: Token): boolean {
  return meanings.length > 0;
}

function isLabels(line: Token[]): boolean {
  const columns = Math.max(cellCount(line), timeLabels(line).length);
  return (
    line.length <= columns * LONGEST_HEADING_WORDS &&
    !line.some(({ key }) => /\d/.test(key)) &&
    line.filter(isLabel).length * 2 > line.length
  );
}

/** "Gate closes" and "check-in closes" are each one label. */
function timeLabels(line: Token[]): Token[] {
  return line.filter(
    (token, index) =>
      means(token, 'depart', 'arrive') ||
      (means(token, 'aside') && !(token.lead === ' ' && means(line[index - 1], 'aside'))),
  );
}

function cellCount(line: Token[]): number {
  return (line.at(-1)?.cell ?? -1) + 1;
}
