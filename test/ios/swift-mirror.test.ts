import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';
import { expect, test } from 'vitest';

import { PROJECT_ROOT } from '../../tools/paths';

// Swift repeats some TypeScript declarations. These tests need no Swift, so that `npm test` fails
// when only one side changes.

const SWIFT_PROTOCOL_DIRECTORY = 'modules/engine/ios/keyboard/Runtime/Protocol';

function readSource(...pathSegments: string[]) {
  return readFileSync(path.join(PROJECT_ROOT, ...pathSegments), 'utf8');
}

/** The property names and string literal types that a file declares, without the icon names. */
function listDeclaredNames(filePath: string) {
  const names: string[] = [];
  function visitNode(node: ts.Node): void {
    if (ts.isTypeAliasDeclaration(node) && node.name.text === 'IconName') return;
    if (ts.isPropertySignature(node) && ts.isIdentifier(node.name)) names.push(node.name.text);
    if (ts.isLiteralTypeNode(node) && ts.isStringLiteral(node.literal))
      names.push(node.literal.text);
    node.forEachChild(visitNode);
  }
  visitNode(ts.createSourceFile(filePath, readSource(filePath), ts.ScriptTarget.Latest));
  return names;
}

test.each(['src/keyboard/protocol/scene.ts', 'src/keyboard/protocol/effects.ts'])(
  'Swift decodes every name in %s',
  (filePath) => {
    const swiftWords = new Set(
      readdirSync(path.join(PROJECT_ROOT, SWIFT_PROTOCOL_DIRECTORY)).flatMap((fileName) =>
        readSource(SWIFT_PROTOCOL_DIRECTORY, fileName)
          .replace(/\/\/.*/g, '')
          .split(/\W+/),
      ),
    );
    const names = listDeclaredNames(filePath);
    expect(names).not.toEqual([]);
    expect(names.filter((name) => !swiftWords.has(name))).toEqual([]);
  },
);

test('the Expo module defines exactly the functions that its TypeScript side calls', () => {
  const calledNames = readSource('modules/engine/index.ts').match(/(?<=nativeModule\.)\w+/g);
  const definedNames = readSource('modules/engine/ios/EngineModule.swift').match(
    /(?<=Function\(")\w+/g,
  );
  expect(calledNames).toContain('suggest');
  expect(new Set(definedNames)).toEqual(new Set(calledNames));
});
