import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

const findChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`);
  return executablePath;
};

export const LAUNCH_OPTIONS = { executablePath: findChromium() };

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: 'America/Los_Angeles',
};
