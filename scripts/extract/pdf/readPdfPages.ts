import { readFileSync, statSync } from 'node:fs';
import type {
  PDFPageProxy,
  StructTreeContent,
  StructTreeNode,
  TextContent,
  TextItem,
} from 'pdfjs-dist/types/src/display/api';
import { CommandError } from '../../runCommand';
import { joinTextItems, type PdfPage } from './pdfText';

type StructElement = StructTreeNode | StructTreeContent;

const MAX_FILE_SIZE_MB = 100;
const UNTAGGED_ID = 'untagged';
const PARAGRAPH_ROLE_PATTERN = /^(P|H\d?|LI|Caption)$/;

function groupItemsByContentId({ items }: TextContent): Map<string, TextItem[]> {
  const itemsById = new Map<string, TextItem[]>();
  const openIds: (string | null)[] = [];
  for (const item of items) {
    if ('str' in item) {
      const id = openIds.findLast(Boolean) ?? UNTAGGED_ID;
      itemsById.set(id, [...(itemsById.get(id) ?? []), item]);
    } else if (item.type === 'endMarkedContent') {
      openIds.pop();
    } else {
      openIds.push(item.id);
    }
  }
  return itemsById;
}

async function readPage(pageProxy: PDFPageProxy): Promise<PdfPage> {
  const itemsById = groupItemsByContentId(await pageProxy.getTextContent({ includeMarkedContent: true }));
  const page: PdfPage = {
    pageNumber: pageProxy.pageNumber,
    untaggedText: joinTextItems(itemsById.get(UNTAGGED_ID) ?? [])?.text ?? '',
    paragraphs: [],
    rows: [],
  };

  function getItems(element: StructElement): TextItem[] {
    return 'role' in element ? element.children.flatMap(getItems) : (itemsById.get(element.id) ?? []);
  }

  function visitElement(element: StructElement): void {
    if (!('role' in element)) return;
    if (element.role === 'TR') {
      const cells = element.children.flatMap((cell) => joinTextItems(getItems(cell)) ?? []);
      if (cells.length > 0) page.rows.push(cells);
    } else if (PARAGRAPH_ROLE_PATTERN.test(element.role)) {
      const paragraph = joinTextItems(getItems(element));
      if (paragraph) page.paragraphs.push(paragraph);
    } else {
      element.children.forEach(visitElement);
    }
  }

  const structTree: StructTreeNode | null = await pageProxy.getStructTree();
  if (structTree) visitElement(structTree);
  return page;
}

export async function readPdfPages(path: string): Promise<PdfPage[]> {
  if (statSync(path).size > MAX_FILE_SIZE_MB * 1e6) {
    throw new CommandError(`${path}: larger than ${MAX_FILE_SIZE_MB} MB`);
  }

  // pdfjs-dist is an ES module, and the scripts run as CommonJS.
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const loadingTask = getDocument({
    data: new Uint8Array(readFileSync(path)),
    verbosity: VerbosityLevel.ERRORS,
    stopAtErrors: true,
  });
  const pdfDocument = await loadingTask.promise.catch((error: Error) => {
    throw new CommandError(`${path}: not a readable PDF (${error.message})`);
  });

  const pages: PdfPage[] = [];
  for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber += 1) {
    pages.push(await readPage(await pdfDocument.getPage(pageNumber)));
  }
  await loadingTask.destroy();
  return pages;
}
