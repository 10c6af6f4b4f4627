import { defineConfig } from 'tsdown';

// Everything is bundled except the root package's `dependencies`, which hold native code or WASM.
export default defineConfig({
  entry: 'server/src/cli/main.ts',
  outDir: 'dist/server',
  platform: 'node',
  target: 'node20',
  fixedExtension: false,
  shims: true,
  dts: false,
  deps: { neverBundle: ['pg-native'], onlyBundle: false },
});
