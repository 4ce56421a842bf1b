import { findSwiftProtocolSignatures, parseExpoModule, TypeDeclarations } from './support/declarations';
import { findCaptures, findFiles, MODULE_DIRECTORIES, readSource, readSources } from './support/source-files';

const KEYBOARD_MODULE_DIRECTORY = 'modules/system-keyboard';
const EXTENSION_TYPE_PATHS = [
  'src/keyboard/ios/types.ts',
  'src/keyboard/controller/types.ts',
  'src/keyboard/layouts/frame.ts',
];

test.each(MODULE_DIRECTORIES)(
  '%s defines the name, functions and events that TypeScript declares',
  (directory) => {
    const nativeSource = readSources(directory, '.kt') + readSources(directory, '.swift');

    expect(parseExpoModule(nativeSource)).toEqual(
      new TypeDeclarations(findFiles(directory, '.ts')).getExpoModule(),
    );
  },
);

test.each([
  ['.kt', 'AndroidKeyboardModule'],
  ['.swift', 'IosKeyboardModule'],
])('the %s keyboard module implements exactly %s', (extension, typeName) => {
  const declarations = new TypeDeclarations(findFiles(KEYBOARD_MODULE_DIRECTORY, '.ts'));

  const { signatures } = parseExpoModule(readSources(KEYBOARD_MODULE_DIRECTORY, extension));

  expect(signatures).toEqual(declarations.getSignatures(declarations.getType(typeName)));
});

test('Kotlin sends exactly the events that it defines', () => {
  const source = readSources(KEYBOARD_MODULE_DIRECTORY, '.kt');

  expect(findCaptures(source, /sendEvent\("(\w+)"/g)).toEqual(parseExpoModule(source).eventNames);
});

test('Kotlin mounts the component that TypeScript registers', () => {
  const getComponentName = (source) => /KEYBOARD_COMPONENT_NAME = ["'](\w+)/.exec(source)[1];

  expect(getComponentName(readSources(KEYBOARD_MODULE_DIRECTORY, '.kt'))).toBe(
    getComponentName(readSource('src/keyboard/android/register-keyboard-root.tsx')),
  );
});

test('the extension exports exactly the functions of ExtensionHost', () => {
  const declarations = new TypeDeclarations(EXTENSION_TYPE_PATHS);

  const signatures = findSwiftProtocolSignatures(
    readSources('targets/keyboard', '.swift'),
    'KeyboardHostExports',
  );

  expect(signatures).toEqual(declarations.getSignatures(declarations.getType('ExtensionHost')));
});

test('the extension sends exactly the events and fields of ExtensionEvent', () => {
  const declarations = new TypeDeclarations(EXTENSION_TYPE_PATHS);
  const declaredEvents = declarations.getType('ExtensionEvent').types.map((type) => [
    declarations.checker.getTypeOfSymbol(type.getProperty('type')).value,
    type
      .getProperties()
      .map(({ name }) => name)
      .sort(),
  ]);

  const dictionaries = findCaptures(
    readSource('targets/keyboard/Runtime/KeyboardEvent.swift'),
    /return \[([^\]]+)\]/g,
  );
  const sentEvents = dictionaries.map((dictionary) => [
    /"type": "(\w+)"/.exec(dictionary)[1],
    findCaptures(dictionary, /"(\w+)":/g),
  ]);

  expect(Object.fromEntries(sentEvents)).toEqual(Object.fromEntries(declaredEvents));
});
