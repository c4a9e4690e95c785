const STABLE_FRAME_COUNT = 3;
const MAX_FRAME_COUNT = 120;

/** Resolves once fonts are loaded and no element has moved for some frames. */
export function waitForStableLayout(page) {
  return page.evaluate(
    async ({stableFrameCount, maxFrameCount}) => {
      await document.fonts.ready;
      const layouts = [];
      do {
        await new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 20)));
        // A toast slides by a transform, which offsets do not show.
        const toastTop = document.querySelector('[data-testid=toast]')?.getBoundingClientRect().top;
        layouts.push(
          [...document.querySelectorAll('div')]
            .map(element => [element.offsetTop, element.offsetWidth, element.offsetHeight])
            .concat(toastTop)
            .join(),
        );
      } while (layouts.at(-1) !== layouts.at(-stableFrameCount) && layouts.length < maxFrameCount);
    },
    {stableFrameCount: STABLE_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT},
  );
}

// An override lasts as long as the DevTools session that set it.
const sessionsByPage = new WeakMap();

/** Gives `page` a phone's size, safe-area `insets` and text size. */
export async function emulatePhone(page, {width, height, insets, fontScale = 1}) {
  if (!sessionsByPage.has(page)) sessionsByPage.set(page, await page.context().newCDPSession(page));
  await sessionsByPage.get(page).send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.setViewportSize({width, height});
  await page.evaluate(scale => {
    if (window.phone) window.phone.setFontScale(scale);
    else document.documentElement.style.fontSize = scale === 1 ? '' : `${100 * scale}%`;
  }, fontScale);
  await waitForStableLayout(page);
}
