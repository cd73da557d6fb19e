const { text } = require('node:stream/consumers');

/** Serves POST /dev/print for the preview, where Chromium stands in for the phone's PDF printer. */
async function handlePrintRequest(request, response, next) {
  if (request.method !== 'POST' || request.url !== '/dev/print') {
    next();
    return;
  }
  let browser;
  try {
    const html = await text(request);
    const { chromium } = require('@playwright/test');
    const { findChromium } = require('../scripts/findChromium');
    browser = await chromium.launch({ executablePath: findChromium() });
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    const pdf = await page.pdf({ preferCSSPageSize: true, printBackground: true });
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    next(error);
  } finally {
    await browser?.close();
  }
}

module.exports = { handlePrintRequest };
