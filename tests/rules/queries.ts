import ts from 'typescript';
import { nodesIn } from './source';

/** Each way of naming a collection, with the place of the path among its arguments. */
const PATH_PLACES = { collection: 0, collectionGroup: 0, collectionOf: 1 };
const CLAUSES = ['where', 'orderBy'];
const BUILDERS = [...CLAUSES, 'aggregate', 'count', 'select', 'limit', 'startAt', 'startAfter', 'endBefore'];
const COMPOSERS = ['query', 'getAggregateFromServer'];

const calleeOf = (node) => (ts.isCallExpression(node) ? (node.expression.name ?? node.expression).text : '');
const isMethodCall = (node) => ts.isCallExpression(node) && ts.isPropertyAccessExpression(node.expression);
const buildsQuery = (node) => (isMethodCall(node) ? BUILDERS : COMPOSERS).includes(calleeOf(node));
const baseOf = (call) => (isMethodCall(call) ? call.expression.expression : call.arguments[0]);

/** What a name, or a call of a one-expression function, stands for, if it is declared in this file. */
function definitionOf(node) {
  const name = ts.isCallExpression(node) ? node.expression : node;
  if (!ts.isIdentifier(name)) return undefined;
  for (let scope = node.parent; scope; scope = scope.parent) {
    const value = (scope.statements ?? [])
      .flatMap((statement) => statement.declarationList?.declarations ?? [])
      .find((declaration) => declaration.name.text === name.text)?.initializer;
    if (value) return ts.isArrowFunction(value) ? value.body : value;
  }
  return undefined;
}

function clauseOf(call) {
  const [field, detail] = call.arguments;
  if (calleeOf(field) === 'documentId') return [];
  return [{ call, kind: calleeOf(call), field: literal(field), detail: detail && literal(detail) }];
}

function literal(node) {
  if (ts.isStringLiteralLike(node)) return node.text;
  throw new Error(`${placeOf(node)}: write this as a literal, so that its index can be checked.`);
}

/** Every list of clauses that these arguments can amount to. A `?:` gives one for each branch. */
function variantsOf([first, ...rest]) {
  if (!first) return [[]];
  if (ts.isSpreadElement(first) || ts.isParenthesizedExpression(first))
    return variantsOf([first.expression, ...rest]);
  if (ts.isArrayLiteralExpression(first)) return variantsOf([...first.elements, ...rest]);
  if (ts.isObjectLiteralExpression(first))
    return variantsOf([...first.properties.map((each) => each.initializer), ...rest]);
  if (ts.isConditionalExpression(first)) {
    return [first.whenTrue, first.whenFalse].flatMap((branch) => variantsOf([branch, ...rest]));
  }
  if (definitionOf(first)) return variantsOf([definitionOf(first), ...rest]);
  const own = [...CLAUSES, 'sum', 'average'].includes(calleeOf(first)) ? clauseOf(first) : [];
  return variantsOf(rest).map((others) => [...own, ...others]);
}

/** Follows an expression back to its collection, noting in `parts` the shorter queries that it extends. */
function shapesOf(node, parts) {
  const callee = calleeOf(node);
  if (Object.hasOwn(PATH_PLACES, callee)) {
    const path = node.arguments[PATH_PLACES[callee]];
    const collection = ts.isStringLiteralLike(path) ? path.text.split('/').at(-1) : undefined;
    return [
      { collection, scope: callee === 'collectionGroup' ? 'COLLECTION_GROUP' : 'COLLECTION', clauses: [] },
    ];
  }
  if (!buildsQuery(node)) {
    const definition = definitionOf(node);
    parts.add(definition);
    return definition ? shapesOf(definition, parts) : [{ scope: 'COLLECTION', clauses: [] }];
  }
  parts.add(baseOf(node));
  const added = CLAUSES.includes(callee) ? [node] : node.arguments.slice(isMethodCall(node) ? 0 : 1);
  return shapesOf(baseOf(node), parts).flatMap((shape) =>
    variantsOf(added).map((clauses) => ({ ...shape, clauses: [...shape.clauses, ...clauses] })),
  );
}

function placeOf(node) {
  const file = node.getSourceFile();
  return `${file.fileName}:${file.getLineAndCharacterOfPosition(node.getStart()).line + 1}`;
}

/** The queries of a source file, in the app's `query(…)` form and in the server's chained form. */
export function queriesIn(file) {
  const extended = new Set();
  const queries = nodesIn(file, buildsQuery)
    .map((node) => ({ node, shapes: shapesOf(node, extended) }))
    .filter(({ node }) => !extended.has(node))
    .flatMap(({ node, shapes }) => shapes.map((shape) => ({ ...shape, place: placeOf(node) })));

  const understood = new Set(queries.flatMap(({ clauses }) => clauses.map(({ call }) => call)));
  const [stray] = nodesIn(file, (node) => CLAUSES.includes(calleeOf(node)))
    .flatMap(clauseOf)
    .filter(({ call }) => !understood.has(call));
  if (stray)
    throw new Error(`${placeOf(stray.call)}: write this inside its query, so that its index can be checked.`);
  return queries;
}
