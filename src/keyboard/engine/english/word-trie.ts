import type { RowRange, SortedStringTable } from '../sorted-string-table';

/** Every search passes through the few nodes of this size, so they keep their children. */
const MIN_CACHED_ROW_COUNT = 200;

/** The rows that share their first `depth` characters, the last of which is `charCode`. */
export type TrieNode = RowRange & {
  depth: number;
  charCode: number;
  childrenByCharCode: Map<number, TrieNode> | null;
};

/** A sorted table seen as a trie. A row ends in a child whose character is `ROW_END_CHAR_CODE`. */
export class WordTrie {
  readonly root: TrieNode;

  constructor(readonly table: SortedStringTable) {
    this.root = { start: 0, end: table.rowCount, depth: 0, charCode: 0, childrenByCharCode: null };
  }

  findChild(node: TrieNode, charCode: number): TrieNode | undefined {
    const { start, end, depth } = node;
    if (end - start >= MIN_CACHED_ROW_COUNT) return this.getCachedChildren(node).get(charCode);
    const childStart = this.table.findLowerBound(start, end, depth, charCode);
    const hasChild = childStart < end && this.table.getCharCode(childStart, depth) === charCode;
    return hasChild ? this.createChild(node, childStart, charCode) : undefined;
  }

  /** Returns the children in row order. */
  getChildren(node: TrieNode): Iterable<TrieNode> {
    const isCached = node.end - node.start >= MIN_CACHED_ROW_COUNT;
    return isCached ? this.getCachedChildren(node).values() : this.createChildren(node);
  }

  private getCachedChildren(node: TrieNode): Map<number, TrieNode> {
    node.childrenByCharCode ??= new Map(this.createChildren(node).map((child) => [child.charCode, child]));
    return node.childrenByCharCode;
  }

  private createChildren(node: TrieNode): TrieNode[] {
    const children: TrieNode[] = [];
    for (let start = node.start; start < node.end;) {
      const child = this.createChild(node, start, this.table.getCharCode(start, node.depth));
      children.push(child);
      start = child.end;
    }
    return children;
  }

  private createChild(parent: TrieNode, start: number, charCode: number): TrieNode {
    const end = this.table.findLowerBound(start + 1, parent.end, parent.depth, charCode + 1);
    return { start, end, depth: parent.depth + 1, charCode, childrenByCharCode: null };
  }
}
