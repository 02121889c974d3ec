const GAP_PX = 16;
const MAX_ROW_WIDTH_PX = 1900;

/** Writes one picture of `screenshots` (`{name, png}`, each of size `viewport`) with captions. */
export async function writeContactSheet(browser, screenshots, viewport, outputPath) {
  const cellWidth = viewport.width + GAP_PX;
  const columnCount = Math.min(screenshots.length, Math.floor(MAX_ROW_WIDTH_PX / cellWidth));
  const page = await browser.newPage({
    viewport: {width: columnCount * cellWidth + GAP_PX, height: viewport.height},
  });
  await page.setContent(`<style>
    body {
      display: grid;
      grid-template-columns: repeat(${columnCount}, ${viewport.width}px);
      gap: ${GAP_PX}px;
      margin: ${GAP_PX}px;
      background: #c9c9d1;
      font: 600 16px/28px sans-serif;
      text-align: center;
    }
    img { display: block; width: 100%; border-radius: 12px; }
  </style>`);
  for (const {name, png} of screenshots) {
    await page.evaluate(
      async ([caption, base64]) => {
        const image = new Image();
        image.src = `data:image/png;base64,${base64}`;
        await image.decode();
        document.body.appendChild(document.createElement('div')).append(image, caption);
      },
      [name, png.toString('base64')],
    );
  }
  await page.screenshot({path: outputPath, fullPage: true});
  await page.close();
}
