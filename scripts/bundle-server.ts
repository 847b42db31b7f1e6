import { build, type Metafile } from 'esbuild';
import serverPackage from '../apps/server/package.json' with { type: 'json' };

/** `outputPath` must be one directory below apps/server, because the bundle reads ../migrations. */
export async function bundleServer(outputPath: string): Promise<Metafile> {
  const { metafile } = await build({
    entryPoints: ['apps/server/src/main.ts'],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
    metafile: true,
    external: Object.keys(serverPackage.dependencies).filter((name) => !name.startsWith('@food-journal/')),
  });
  return metafile;
}
