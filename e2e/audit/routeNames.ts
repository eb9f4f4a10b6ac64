import ts from 'typescript';

const NAVIGATION_DIRECTORY = 'frontend/src/navigation';
const ROUTE_TYPES_PATH = `${NAVIGATION_DIRECTORY}/routeTypes.ts`;

/** Returns the keys of every navigator's `…Params` type. The type check rejects a screen that is in none of them. */
export function readRouteNames(): string[] {
  const filePaths = ts.sys.readDirectory(NAVIGATION_DIRECTORY, ['.ts']);
  const program = ts.createProgram(filePaths, { noLib: true, noResolve: true, types: [] });
  const sourceFile = program.getSourceFile(ROUTE_TYPES_PATH);
  if (!sourceFile) throw new Error(`${ROUTE_TYPES_PATH} does not exist`);

  return sourceFile.statements
    .filter(ts.isTypeAliasDeclaration)
    .filter((declaration) => /(Stack|Tab)Params$/.test(declaration.name.text))
    .flatMap((declaration) => program.getTypeChecker().getTypeAtLocation(declaration).getProperties())
    .map((property) => property.name);
}
