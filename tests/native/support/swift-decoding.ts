import { readSource } from './source-files';

const SCENE_SOURCE = readSource('targets/keyboard/Scene/SceneUpdate.swift');

const PRIMITIVE_CHECKS = {
  Bool: (value) => typeof value === 'boolean',
  CGFloat: Number.isFinite,
  Int: Number.isInteger,
  String: (value) => typeof value === 'string',
};

function findStoredProperties(structName) {
  const [, body] = new RegExp(`^struct ${structName}:.*\\{$([^]*?)^\\}`, 'm').exec(SCENE_SOURCE);
  return [...body.matchAll(/^ {2}(?:let|var) (\w+): (\S+)$/gm)].map(([, name, type]) => ({ name, type }));
}

/** Returns a message for each part of `value` that Swift's `JSONDecoder` would reject as `swiftType`. */
export function findDecodingErrors(value, swiftType, keyPath = swiftType) {
  if (value === null || value === undefined) return swiftType.endsWith('?') ? [] : [`${keyPath} is missing`];
  const type = swiftType.replace(/\?$/, '');
  if (type in PRIMITIVE_CHECKS) return PRIMITIVE_CHECKS[type](value) ? [] : [`${keyPath} is not ${type}`];
  if (type.startsWith('[')) {
    return value.flatMap((element, index) =>
      findDecodingErrors(element, type.slice(1, -1), `${keyPath}[${index}]`),
    );
  }
  const structName = type === 'SceneContent' ? { text: 'SceneText', icon: 'SceneIcon' }[value.kind] : type;
  return findStoredProperties(structName).flatMap((property) =>
    findDecodingErrors(value[property.name], property.type, `${keyPath}.${property.name}`),
  );
}
