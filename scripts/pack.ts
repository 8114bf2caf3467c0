// `pack.ts DIR` writes the installable server package to DIR. `pack.ts --in-place` builds it in the
// checkout, which npm then packs by itself when it installs from git.
import { build, type Metafile } from 'esbuild';
import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import manifest from '../package.json' with { type: 'json' };

const root = join(import.meta.dirname, '..');
const webBuild = process.env.WEB_BUILD ?? join(root, 'apps/mobile/dist');

/** The licences of the libraries in the bundle ask to travel with it. */
function licences({ inputs }: Metafile): string {
  const dirs = Object.keys(inputs).flatMap(
    (file) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(file)?.[0] ?? [],
  );
  const notices = [...new Set(dirs)].sort().map((dir) => {
    const read = (file: string): string => fs.readFileSync(resolve(root, dir, file), 'utf8');
    const { name, version, license } = JSON.parse(read('package.json'));
    const files = fs.readdirSync(resolve(root, dir)).filter((file) => /^licen[cs]e/i.test(file));
    return [`${name} ${version} (${license})`, ...files.map(read)].join('\n\n');
  });
  return notices.join('\n\n----------\n\n');
}

/** Everything is bundled at its locked version, except the native modules that npm installs. */
async function buildInto(dist: string): Promise<void> {
  fs.rmSync(dist, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints: { 'audit-server': 'apps/server/src/cli/main.ts' },
    outdir: dist,
    bundle: true,
    splitting: true,
    metafile: true,
    format: 'esm',
    platform: 'node',
    target: 'node24',
    external: Object.keys(manifest.dependencies),
    define: { PACKAGED_WEB_DIR: '"./web"' },
    // The CommonJS libraries in the bundle still require Node's own modules.
    banner: {
      js: `const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);`,
    },
  });
  fs.writeFileSync(join(dist, 'LICENSES.txt'), licences(metafile));
  fs.cpSync(webBuild, join(dist, 'web'), { recursive: true });
}

async function packTo(destination: string): Promise<void> {
  const staging = fs.mkdtempSync(join(tmpdir(), 'audit-pack-'));
  try {
    const { scripts, devDependencies, ...installed } = manifest;
    fs.writeFileSync(join(staging, 'package.json'), JSON.stringify(installed, null, 2));
    for (const path of fs.globSync(['docs', '*.md'], { cwd: root })) {
      fs.cpSync(join(root, path), join(staging, path), { recursive: true });
    }
    await buildInto(join(staging, 'dist'));
    fs.mkdirSync(destination, { recursive: true });
    const args = ['pack', '--loglevel', 'error', '--pack-destination', destination];
    const name = execFileSync('npm', args, { cwd: staging, encoding: 'utf8' });
    console.log(join(destination, name.trim()));
  } finally {
    fs.rmSync(staging, { recursive: true, force: true });
  }
}

const [target] = process.argv.slice(2);
if (target === '--in-place') {
  await buildInto(join(root, 'dist'));
} else if (target && !target.startsWith('-')) {
  await packTo(resolve(target));
} else {
  console.error('Name a folder for the package: ./dev pack DIR');
  process.exitCode = 2;
}
