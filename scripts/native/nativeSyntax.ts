import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

/** The parser wraps unexpected text in an ERROR node, and inserts an empty node for a missing token. */
function findErrorNodes(parent: SgNode): SgNode[] {
  return parent
    .children()
    .flatMap((node) => (node.kind() === 'ERROR' || node.text() === '' ? [node] : findErrorNodes(node)));
}

/** Parses a .swift or .kt file. Type errors are not detected. */
export function findSyntaxErrors(filePath: string, sourceText: string): string[] {
  const root = parse(filePath.endsWith('.swift') ? 'swift' : 'kotlin', sourceText).root();
  const errorNodes = root.kind() === 'ERROR' ? [root] : findErrorNodes(root);
  return errorNodes.map((node) => `${filePath}:${node.range().start.line + 1}: syntax error`);
}
