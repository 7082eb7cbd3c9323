import { findChromium } from '../../scripts/chromium.cjs';

export const LAUNCH = {
  executablePath: findChromium(),
  args: ['--disable-quic'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/Los_Angeles',
};
