import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { PassThrough, pipeline } from 'node:stream';

import { SaxesParser } from 'saxes';
import createBunzip from 'unbzip2-stream';

import { DataFileError } from '../../dataFileError';

const ARTICLE_NAMESPACE = '0';

export type DumpPage = { title: string; wikitext: string };

/** Streams the articles of a MediaWiki XML export (.xml or .xml.bz2), holding only one chunk's pages in memory. */
export async function* readDumpPages(
  path: string,
  onBytesRead: (byteCount: number) => void,
): AsyncGenerator<DumpPage> {
  const file = createReadStream(path);
  const decompressor = path.toLowerCase().endsWith('.bz2') ? createBunzip() : new PassThrough();
  // A failure destroys the last stream, so the loop throws it and the callback has nothing to do.
  const chunks = pipeline(
    file,
    decompressor,
    new PassThrough({ encoding: 'utf8' }),
    () => undefined,
  );

  const pendingPages: DumpPage[] = [];
  const parser = createPageParser((page) => pendingPages.push(page));
  try {
    for await (const chunk of chunks) {
      parser.write(chunk);
      yield* pendingPages.splice(0);
      onBytesRead(file.bytesRead);
    }
    parser.close();
  } catch (error) {
    throw new DataFileError([
      `${basename(path)} is incomplete, damaged or not a MediaWiki export: ${error instanceof Error ? error.message : String(error)}`,
    ]);
  }
}

function createPageParser(onPage: (page: DumpPage) => void): SaxesParser {
  const parser = new SaxesParser();
  const textByElement = new Map<string, string>();
  let currentText = '';
  parser.on('opentag', () => (currentText = ''));
  parser.on('text', (text) => (currentText += text));
  parser.on('cdata', (text) => (currentText += text));
  parser.on('closetag', ({ name }) => {
    textByElement.set(name, currentText);
    if (name !== 'page') return;
    if (textByElement.get('ns') === ARTICLE_NAMESPACE) {
      onPage({
        title: textByElement.get('title') ?? '',
        wikitext: textByElement.get('text') ?? '',
      });
    }
    textByElement.clear();
  });
  return parser;
}
