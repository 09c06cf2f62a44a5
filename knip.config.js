/** `entry` adds the files that no script in package.json and no import names. */
module.exports = {
  workspaces: {
    '.': {
      entry: [
        'bench/page-counters.js',
        'dev/node20-polyfill.cjs',
        'dev/preview/{index.tsx,metro.config.js}',
        'dev/preview/public/*.js',
        'e2e/**/*.spec.ts',
      ],
      ignoreDependencies: [
        // Babel's output imports it.
        '@babel/runtime',
        // It gives the React Native CLI its `start` and `bundle` commands.
        '@react-native/community-cli-plugin',
        // The preview's Metro configuration resolves react-native to react-native-web, which needs react-dom.
        'react-native-web',
        'react-dom',
        // The preview server serves these directories.
        '@fontsource-variable/inter',
        'unpdf',
      ],
      // A URL of the preview server.
      ignoreUnresolved: ['/pdfjs/pdfjs.mjs'],
    },
    server: {
      entry: [
        'src/{main,worker,migrate,admin}.ts',
        'src/indexing/extraction.worker.ts',
        'dev/e2e-server.ts',
        'views/**/*.js',
      ],
      // Data packages whose paths are resolved at run time.
      ignoreDependencies: ['@tesseract.js-data/eng', '@tesseract.js-data/spa', 'dejavu-fonts-ttf'],
    },
  },
};
