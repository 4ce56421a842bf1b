import path from 'node:path';
import * as ts from 'typescript';
import { findCaptures, PROJECT_ROOT, sortUnique } from './source-files';

// A signature is written `name/parameterCount`.

const EXPO_FUNCTION = /\b(?:Async)?Function(?:<.*>)?\("(\w+)"\) \{(.*)/g;
const SWIFT_FUNCTION = /func (\w+)\((.*)\)/g;
const TYPED_PARAMETER = /\w+: (?!Promise\b)/g;

function findSignatures(source, pattern) {
  return sortUnique(
    [...source.matchAll(pattern)].map(([, name, header]) => {
      const [parameters] = header.split('->');
      return `${name}/${parameters.match(TYPED_PARAMETER)?.length ?? 0}`;
    }),
  );
}

/** Reads the module definitions in Kotlin or Swift source. */
export function parseExpoModule(source) {
  const eventLists = findCaptures(source, /\bEvents\(([^)]*)\)/g).join();
  return {
    names: findCaptures(source, /\bName\("(\w+)"\)/g),
    signatures: findSignatures(source, EXPO_FUNCTION),
    eventNames: findCaptures(eventLists, /"(\w+)"/g),
  };
}

export function findSwiftProtocolSignatures(source, protocolName) {
  const [body] = findCaptures(source, new RegExp(`protocol ${protocolName}\\b.*\\{([^}]*)\\}`, 'g'));
  return findSignatures(body, SWIFT_FUNCTION);
}

/** The types that a set of TypeScript files declare. Their imports from other files are not followed. */
export class TypeDeclarations {
  constructor(filePaths) {
    const rootPaths = filePaths.map((filePath) => path.join(PROJECT_ROOT, filePath));
    const program = ts.createProgram(rootPaths, { noResolve: true, noLib: true, types: [] });
    this.checker = program.getTypeChecker();
    this.nodes = [];
    const collectNodes = (node) => {
      this.nodes.push(node);
      node.forEachChild(collectNodes);
    };
    program.getSourceFiles().forEach(collectNodes);
  }

  getType(typeName) {
    const declarations = this.nodes.filter(
      (node) => ts.isInterfaceDeclaration(node) || ts.isTypeAliasDeclaration(node),
    );
    return this.checker.getTypeAtLocation(declarations.find(({ name }) => name.text === typeName));
  }

  /** Omits `addListener`, which every Expo module inherits. */
  getSignatures(type) {
    const methods = type.getProperties().filter(({ name }) => name !== 'addListener');
    return sortUnique(
      methods.map((method) => {
        const [signature] = this.checker.getTypeOfSymbol(method).getCallSignatures();
        return `${method.name}/${signature.parameters.length}`;
      }),
    );
  }

  /** Describes the module that `requireNativeModule` loads. Its events are the keys of a type named `…Events`. */
  getExpoModule() {
    const call = this.nodes.find(
      (node) => ts.isCallExpression(node) && /^require\w*NativeModule$/.test(node.expression.getText()),
    );
    const eventTypes = this.nodes.filter(
      (node) => ts.isTypeAliasDeclaration(node) && node.name.text.endsWith('Events'),
    );
    return {
      names: [call.arguments[0].text],
      signatures: this.getSignatures(this.checker.getTypeFromTypeNode(call.typeArguments[0])),
      eventNames: sortUnique(eventTypes.flatMap(({ type }) => type.members.map(({ name }) => name.text))),
    };
  }
}
