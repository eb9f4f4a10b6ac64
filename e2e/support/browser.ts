import which from 'which';

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--disable-gpu', '--disable-quic'],
};

export const PHONE_CONTEXT_OPTIONS = { viewport: { width: 390, height: 844 }, locale: 'en-US' };
