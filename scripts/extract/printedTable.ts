import type { FlapSetting } from '../../src/services/dataset/vocabulary';
import { CommandError } from '../runCommand';
import type { PdfText } from './pdf/pdfText';

export type TableKind = 'frost' | 'holdover' | 'allowance' | 'validationStatus' | 'visibility' | 'fluids';

/** One page of a table. */
export interface PrintedTable {
  kind: TableKind;
  /** As printed, such as "Adj-20" on page "A-28". `location` adds the position in the file. */
  source: { table: string; page: string; location: string };
  /** Without the table number and the word "ADJUSTED". */
  title: PdfText;
  flaps: FlapSetting;
  rows: PdfText[][];
  /** The numbered footnotes in order, without their numbers. */
  footnotes: string[];
}

export function throwAtLocation(location: string, problem: string, text: string): never {
  throw new CommandError(`${location}: ${problem}: "${text}"`);
}

export function throwInTable(table: PrintedTable, problem: string, text: string): never {
  throwAtLocation(table.source.location, problem, text);
}
