/**
 * An ESLint rule that refuses a circle of imports, type imports included.
 *
 * An import counts between the two neighbours where its paths part: `ledger/a.ts` importing `navs/b.ts` is `ledger`
 * importing `navs`. So folders import each other one way at every depth, and so do the files within one.
 * A `tables.ts` stands apart from its folder, since any query may join any table.
 */
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative, sep } from 'node:path';
import ts from 'typescript';

const ROOTS = ['shared', 'server', join('mobile', 'src')];
const IS_TEST = /\.test\.tsx?$|(^|[\\/])testing[\\/]/;

/** A module by its path, the same for each platform's twin of it. */
const moduleOf = (file) => file.replace(/(\.(web|ios|android))?\.tsx?$/, '');
const isTables = (module) => module.endsWith(`${sep}tables`);

function neighboursOf(file, specifier, modules) {
  const target = join(dirname(file), specifier);
  const [from, to] = [moduleOf(file), modules.has(target) ? target : join(target, 'index')];
  if (!specifier.startsWith('.') || !modules.has(to) || from === to) return undefined;
  if (isTables(from) || isTables(to)) return [from, to];
  const [fromParts, toParts] = [from.split(sep), to.split(sep)];
  const depth = fromParts.findIndex((part, at) => part !== toParts[at]) + 1;
  return [fromParts, toParts].map((parts) => parts.slice(0, depth).join(sep));
}

function readImports(cwd) {
  const files = ROOTS.flatMap((root) =>
    readdirSync(join(cwd, root), { recursive: true }).map((name) => join(root, name)),
  ).filter((file) => /\.tsx?$/.test(file) && !IS_TEST.test(file));
  const modules = new Set(files.map(moduleOf));
  const imports = new Map();
  for (const file of files) {
    for (const { fileName } of ts.preProcessFile(readFileSync(join(cwd, file), 'utf8')).importedFiles) {
      const [from, to] = neighboursOf(file, fileName, modules) ?? [];
      if (from) imports.set(from, (imports.get(from) ?? new Set()).add(to));
    }
  }
  return { modules, imports, readAt: Date.now() };
}

function findPath(imports, from, to, seen = new Set()) {
  if (from === to) return [to];
  if (seen.has(from)) return undefined;
  seen.add(from);
  for (const next of imports.get(from) ?? []) {
    const rest = findPath(imports, next, to, seen);
    if (rest) return [from, ...rest];
  }
  return undefined;
}

/** An editor keeps ESLint running, so the imports are read again after a while. */
const FRESH_MS = 10_000;
let project;

export const noImportCircles = {
  meta: { type: 'problem' },
  create({ cwd, filename, report }) {
    if (!project || Date.now() - project.readAt > FRESH_MS) project = readImports(cwd);
    return {
      'ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration[source]'({ source }) {
        const [from, to] = neighboursOf(relative(cwd, filename), String(source.value), project.modules) ?? [];
        const wayBack = from && findPath(project.imports, to, from);
        if (wayBack) report({ node: source, message: `Imports run one way: ${[from, ...wayBack].join(' → ')}` });
      },
    };
  },
};
