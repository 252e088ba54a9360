import { build } from 'esbuild';
import { buildPages } from './buildPages';
import manifest from './package.json' with { type: 'json' };

await build({
  entryPoints: { main: 'src/main.ts', heicWorker: 'src/media/heicWorker.js' },
  outdir: 'dist',
  bundle: true,
  sourcemap: true,
  platform: 'node',
  format: 'esm',
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@walkboard/')),
});
await buildPages();
