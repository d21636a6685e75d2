import { Parser } from 'htmlparser2';

const HIDDEN = new Set(['script', 'style', 'title']);
const CELLS = new Set(['td', 'th']);
const BLOCKS = /^(?:p|div|br|hr|li|dt|h[1-6]|section|header|footer|blockquote|pre)$/;
const INLINE = new Set(['b', 'strong', 'i', 'em', 'u', 'sup']);
/** A cell with more in it than this is part of the page's layout, and its lines are real ones. */
const LONGEST_DATA_CELL = 100;
const SOFT_BREAK = '\v';

export function isHtml(text: string): boolean {
  return /<\/(?:html|body|table|div|p|td|span|script)>|<br ?\/?>/i.test(text);
}

/** A page's words, with a line for each row and a tab between cells, and the JSON-LD that it carries. */
export function htmlToText(html: string): { text: string; jsonLd: string[] } {
  const pieces: string[] = [];
  const jsonLd: string[] = [];
  let within: 'text' | 'pre' | 'hidden' | 'json' = 'text';
  const breakFor = (tag: string): string => {
    if (tag === 'tr' || tag === 'table') return '\n';
    if (CELLS.has(tag)) return '\t';
    return BLOCKS.test(tag) ? SOFT_BREAK : INLINE.has(tag) ? '' : ' ';
  };

  new Parser({
    onopentag(tag, { type }) {
      pieces.push(breakFor(tag));
      if (tag === 'pre') within = 'pre';
      if (HIDDEN.has(tag))
        within = type?.toLowerCase() === 'application/ld+json' ? 'json' : 'hidden';
      if (within === 'json') jsonLd.push('');
    },
    ontext(text) {
      if (within === 'json') jsonLd.push(`${jsonLd.pop()}${text}`);
      else if (within === 'pre') pieces.push(text.replace(/ {2,}/g, '\t'));
      else if (within === 'text') pieces.push(text.replace(/\s+/g, ' '));
    },
    onclosetag(tag) {
      pieces.push(breakFor(tag));
      if (HIDDEN.has(tag) || tag === 'pre') within = 'text';
    },
  }).end(html);

  const rows = pieces.join('').replace(/ +/g, ' ').split('\n');
  return { text: rows.map(layOutRow).join('\n'), jsonLd };
}

function layOutRow(row: string): string {
  const cells = row
    .split('\t')
    .map((cell) => cell.trim())
    .filter(Boolean);
  const isData = cells.length > 1 && cells.every(({ length }) => length <= LONGEST_DATA_CELL);
  const linesOf = (cell: string): string[] =>
    cell
      .split(SOFT_BREAK)
      .map((line) => line.trim())
      .filter(Boolean);
  return cells.map((cell) => linesOf(cell).join(isData ? ' · ' : '\n')).join(isData ? '\t' : '\n');
}
