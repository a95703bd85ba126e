// Metro does not tree-shake, so one import from the domain or the contract would put the whole of it before sign-in,
// and build every route's schemas. In the web's release build, each imported name leads to the file that defines it.

const { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const PACKAGES = ['@portal/contract', '@portal/domain'];
const ROUTE_FACTS = join(__dirname, '../.expo/route-facts.js');

/** Babel's half: `import { a, b } from 'package'` becomes an import from `package/a` and one from `package/b`. */
function splitImports({ types }) {
  return {
    visitor: {
      ImportDeclaration(path) {
        const { source, specifiers } = path.node;
        if (!PACKAGES.includes(source.value) || !specifiers.every((one) => types.isImportSpecifier(one)))
          return;
        path.replaceWithMultiple(
          specifiers.map((one) =>
            types.importDeclaration([one], types.stringLiteral(`${source.value}/${one.imported.name}`)),
          ),
        );
      },
    },
  };
}

/** They are plain data, so they are worked out here and not in each browser. */
function writeRouteFacts() {
  const { routeFacts } = require('tsx/cjs/api').require('@portal/contract', __filename);
  const source = `export const routeFacts = ${JSON.stringify(routeFacts)};`;
  // Another bundler may be reading it.
  if (existsSync(ROUTE_FACTS) && readFileSync(ROUTE_FACTS, 'utf8') === source) return;
  mkdirSync(dirname(ROUTE_FACTS), { recursive: true });
  writeFileSync(ROUTE_FACTS, source);
}

/** The file for each `package/name`. A name with no single definition comes from the package's index. */
function definingFiles() {
  const files = new Map();
  for (const name of PACKAGES) {
    const index = require.resolve(name);
    files.set(name, index);
    for (const file of readdirSync(dirname(index), { recursive: true })) {
      if (!file.endsWith('.ts') || /\.test\.ts$|testing/.test(file)) continue;
      const path = join(dirname(index), file);
      for (const [, exported] of readFileSync(path, 'utf8').matchAll(/^export (?:const|function) (\w+)/gm)) {
        files.set(`${name}/${exported}`, files.has(`${name}/${exported}`) ? index : path);
      }
    }
  }
  return files;
}

/** Metro's half: gives the file for such an import. */
function definitionFinder() {
  const files = definingFiles();
  writeRouteFacts();
  files.set('@portal/contract/routeFacts', ROUTE_FACTS);

  return (moduleName) =>
    files.get(moduleName) ?? files.get(PACKAGES.find((name) => moduleName.startsWith(`${name}/`)));
}

module.exports = { splitImports, definingFiles, definitionFinder };
