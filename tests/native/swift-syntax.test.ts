import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { findFiles, readSource } from './support/source-files';

registerDynamicLanguage({ swift });

/** The parser represents a missing token as a leaf of zero width. */
function findErrorNodes(node) {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return [node];
  return node.children().flatMap(findErrorNodes);
}

function findSyntaxErrors(source) {
  return findErrorNodes(parse('swift', source).root()).map(
    (node) => `line ${node.range().start.line + 1}: ${node.text()}`,
  );
}

test.each([...findFiles('modules', '.swift'), ...findFiles('targets', '.swift')])(
  '%s has no syntax error',
  (filePath) => {
    expect(findSyntaxErrors(readSource(filePath))).toEqual([]);
  },
);

test.each(['class Key {', 'func insertText(_ text: String {}', 'let = 1'])(
  'the check rejects `%s`',
  (source) => {
    expect(findSyntaxErrors(source)).not.toEqual([]);
  },
);
