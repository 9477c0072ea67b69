// Metro's minifier, with the same short names in every module. Left alone, Terser orders the
// alphabet afresh for each, so the lines that modules have in common no longer compress as one.
// It is a file of its own because Metro can't send a function in `minifierConfig` to its workers.

const minify = require('metro-minify-terser');

const letters = 'etnroisaculdfhpmgvybwxkjzqETNROISACULDFHPMGVYBWXKJZQ';

function nameAt(index) {
  const rest = Math.floor(index / letters.length);
  return letters[index % letters.length] + (rest ? nameAt(rest - 1) : '');
}

module.exports = ({ config, ...input }) =>
  minify({
    ...input,
    config: {
      ...config,
      mangle: { ...config.mangle, nth_identifier: { get: nameAt } },
      // One kind of quote, for the same reason.
      output: { ...config.output, quote_style: 0 },
    },
  });
