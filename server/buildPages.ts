import { build } from 'esbuild';

/** Bundles each `pages/<name>/main.ts`, with the CSS that it imports, to be served as `/pages/<name>/main.js`. */
export async function buildPages(): Promise<void> {
  await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: ['pages/**/main.ts'],
    outbase: 'pages',
    outdir: 'dist/pages',
    bundle: true,
    minify: true,
    splitting: true,
    format: 'esm',
    target: 'es2022',
  });
}
