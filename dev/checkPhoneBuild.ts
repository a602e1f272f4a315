import { readFileSync } from 'node:fs';

// Fails when a release bundle contains a file from dev/.

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['ios', 'android']) {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`dist/${fileMetadata[platform].bundle}.map`, 'utf8'),
  );
  // Without this, a change in how paths are written would make the check pass unnoticed.
  if (!sources.includes('/src/AppRoot.tsx'))
    throw new Error(`${platform} source map does not list /src/AppRoot.tsx`);

  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0)
    throw new Error(`${platform} bundle contains ${devSources.join(', ')}`);
}
