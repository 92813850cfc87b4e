const DRAG_STEP_COUNT = 12;

const getCenter = async (locator) => {
  // A trial tap waits until the element is in view, stable and uncovered.
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

const createTouchscreen = async (page) => {
  const session = await page.context().newCDPSession(page);
  return async (type, ...touchPoints) => {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  };
};

/** Holds a finger on `locator` until `indicator` appears. */
export const pressUntilVisible = async (locator, indicator) => {
  const sendTouch = await createTouchscreen(locator.page());
  await sendTouch('touchStart', await getCenter(locator));
  await indicator.waitFor();
  await sendTouch('touchEnd');
};

/** Holds `source` until its row lifts, then drags it vertically onto `target`. */
export const dragByTouch = async (source, target) => {
  const page = source.page();
  const sendTouch = await createTouchscreen(page);
  const [start, end] = [await getCenter(source), await getCenter(target)];
  await sendTouch('touchStart', start);
  await page.waitForFunction(
    (element) => element.getBoundingClientRect().width > element.offsetWidth * 1.01,
    await source.elementHandle(),
  );
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    await sendTouch('touchMove', { x: start.x, y: start.y + ((end.y - start.y) * step) / DRAG_STEP_COUNT });
  }
  await sendTouch('touchEnd');
};

/** Spreads two fingers over `locator`. */
export const spreadFingers = async (locator) => {
  const sendTouch = await createTouchscreen(locator.page());
  const { x, y, width, height } = await locator.boundingBox();
  const getPoints = (distance) =>
    [-distance, distance].map((offset, id) => ({ id, x: x + width / 2 + offset, y: y + height / 2 }));
  await sendTouch('touchStart', ...getPoints(20));
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) await sendTouch('touchMove', ...getPoints(20 + 10 * step));
  await sendTouch('touchEnd');
};
