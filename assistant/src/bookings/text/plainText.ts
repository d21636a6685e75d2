import { spellOutSegment } from './spellOutSegment';
import { unstackColumns } from './unstackColumns';

const QUOTE_MARKS = /^[>\s]+/;
const CHAT_STAMP =
  /^\[?\d\d?[/.]\d\d?[/.]\d{2,4}, \d\d?:\d\d(?::\d\d)?(?: [ap]m)?(?:\]| -) [^:]{1,40}: /i;
const MAIL_SENDER = /^(?:from|von|de|da) ?:.*@/i;
const MAIL_DATE =
  /^(?:date|sent|datum|gesendet|envoyé|fecha|enviado(?: el)?|data|inviato) ?:.*\d:\d\d/i;
const MAIL_ADDRESSEE = /^(?:to|cc|an|à|para|a) ?:.*@/i;
const QUOTE_OPENER = /(?:wrote|schrieb.{0,80}|a écrit|escribió|ha scritto) ?:$/i;
const HEADER_LINES = 4;

/** Pasted text with one kind of line end, dash, arrow and column gap, and without what mail and chat add. */
export function toPlainText(pasted: string): string {
  const lines = withEvenSpacing(withPlainCharacters(pasted))
    .split('\n')
    .map((line) => line.replace(QUOTE_MARKS, '').replace(CHAT_STAMP, '').trim())
    .filter((line) => /[\p{L}\p{N}→]/u.test(line));
  return unstackColumns(withoutMailHeaders(lines).map(spellOutSegment)).join('\n');
}

function withPlainCharacters(text: string): string {
  return text
    .replace(/º/g, '°')
    .normalize('NFKC')
    .replace(/\r\n?|[\u2028\u2029\f\v]/g, '\n')
    .replace(/[\p{Cf}\p{Surrogate}\0]|\ufe0f/gu, '')
    .replace(/[\u2010-\u2015\u2212]/g, (dash) => (dash < '\u2012' ? '-' : '–'))
    .replace(/ ?– ?/g, ' - ')
    .replace(/[‘’`´]/g, "'")
    .replace(/ ?(?:[-=]{1,2}>|[→⇒⟶➔➜➝➞➡►▶✈›»]) ?/g, ' → ')
    .replace(/(?<=\w)\*(?=\w)/g, ' ')
    .replace(/\*/g, '');
}

/** Any gap of two spaces or more is a column's edge, unless every gap is that wide. */
function withEvenSpacing(text: string): string {
  const single = /\S \S/.test(text.replaceAll(' - ', '').replaceAll(' → ', ''))
    ? text
    : text.replaceAll('  ', ' ');
  return single.replace(/\||[._=-]{3,}/g, '\t').replace(/[ \t]{2,}/g, '\t');
}

function withoutMailHeaders(lines: string[]): string[] {
  return lines.filter((line, index) => {
    const isInHeader = (): boolean =>
      lines
        .slice(Math.max(0, index - HEADER_LINES), index + 2)
        .some((each) => MAIL_SENDER.test(each));
    return !(
      MAIL_SENDER.test(line) ||
      MAIL_ADDRESSEE.test(line) ||
      QUOTE_OPENER.test(line) ||
      (MAIL_DATE.test(line) && isInHeader())
    );
  });
}
