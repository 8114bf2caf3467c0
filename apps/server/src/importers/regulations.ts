import type { ImportedDocument } from '@audit/contracts';

import { ECFR_ROOT, ecfrReader } from './ecfr/ecfr.ts';
import { erulesReader } from './erules/erules.ts';
import {
  fileSource,
  firstBytes,
  unreadable,
  withoutExtension,
  withProgress,
  type ReadOptions,
  type Source,
} from './files/source.ts';
import { oneLine } from './files/text.ts';
import { isXml, streamXml } from './files/xml.ts';
import { isZip, withArchive } from './files/zip.ts';
import { readRegulationTable } from './regulationTable.ts';
import { isWorkbook } from './tables/workbook.ts';

/** `document` replaces the name that the file gives itself. */
type Options = ReadOptions & Readonly<{ document?: string }>;

async function readXml(
  source: Source,
  fileName: string,
  options: Options,
): Promise<ImportedDocument> {
  let reader: ReturnType<typeof erulesReader> | undefined;
  const readerFor = (root: string): NonNullable<typeof reader> => {
    if (ECFR_ROOT.test(root)) return ecfrReader(`${options.document ?? ''} ${fileName}`);
    if (root === 'package') return erulesReader();
    throw unreadable(
      `${source.name} is neither eCFR XML nor an EASA eRules export: its root is <${root}>.`,
    );
  };
  await streamXml(
    withProgress(source, options),
    {
      open: (element, parents) => (reader ??= readerFor(element.name)).open(element, parents),
      close: (element, parents) => reader?.close(element, parents),
    },
    options.encoding,
  );
  const document = (reader ?? readerFor('')).result();
  return { ...document, name: document.name || withoutExtension(fileName) };
}

async function readPublished(path: string, options: Options): Promise<ImportedDocument | null> {
  const source = await fileSource(path);
  const head = await firstBytes(source);
  if (isXml(head)) return readXml(source, source.name, options);
  if (!isZip(head)) return null;
  // EASA publishes each export inside a zip.
  return withArchive(path, source.name, async (archive) => {
    if (isWorkbook(archive)) return null;
    const [only, other] = [...archive].filter(([name]) => /^(?!__macosx).*\.xml$/.test(name));
    if (only && !other) return readXml(only[1], source.name, options);
    throw unreadable(
      `${source.name} is neither an xlsx workbook nor a zip of one XML file. Unpack it and import one file.`,
    );
  });
}

/** Reads eCFR XML, an EASA eRules export or a table, told apart by content. */
export async function readRegulations(
  path: string,
  options: Options = {},
): Promise<ImportedDocument> {
  const document =
    (await readPublished(path, options)) ?? (await readRegulationTable(path, options));
  const name = oneLine(options.document ?? '');
  return name ? { ...document, name } : { ...document, isNamedAfterFile: !document.isPublished };
}
