import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';

export const parse = (fileName, text = readFileSync(fileName, 'utf8')) =>
  ts.createSourceFile(fileName, text, ts.ScriptTarget.Latest, true);

/** Everything that runs against a real project. */
export const shippedSources = () =>
  ['src', 'functions/src', 'scripts']
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`))
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .map((name) => parse(name));

export function nodesIn(root, isWanted) {
  const found = isWanted(root) ? [root] : [];
  ts.forEachChild(root, (child) => void found.push(...nodesIn(child, isWanted)));
  return found;
}

/** The keys of `Collections` and `ServerCollections`. */
export const declaredCollections = () =>
  ['src/domain/documents.ts', 'functions/src/core/serverDocuments.ts']
    .flatMap((name) => nodesIn(parse(name), ts.isInterfaceDeclaration))
    .filter(({ name }) => name.text.endsWith('Collections'))
    .flatMap(({ members }) => members.map(({ name }) => name.text));
