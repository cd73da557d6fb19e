const which = require('which');

/** @returns {string} CHROMIUM_PATH, or the path of the Chromium on PATH. */
function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!path) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return path;
}

module.exports = { findChromium };
