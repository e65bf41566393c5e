const { z } = require('zod');

const address = (error) => z.url({ protocol: /^https?$/, error });
const text = (error) => z.string(error).trim().min(1, error);

const settings = z.object({
  HUOYUAN_SERVER_URL: address(
    "Give the server's address, such as https://shop.example.com",
  ).transform((url) => url.replace(/\/+$/, '')),
  HUOYUAN_SENTRY_DSN: address('Give a Sentry DSN, or nothing').or(z.literal('')).default(''),
  // The privacy notice is read before the app may call the server, so it cannot fetch these.
  HUOYUAN_OPERATOR_NAME: text('Give the legal name of whoever runs the service'),
  HUOYUAN_OPERATOR_CONTACT: text('Give an e-mail address or phone number for privacy questions'),
});

/** Checks the settings that are built into the app, so that a bad one stops the build. */
function readBuildSettings(environment) {
  const { data, error } = settings.safeParse(environment);
  if (error) {
    throw new Error(`Set these in apps/mobile/.env or the environment:\n${z.prettifyError(error)}`);
  }
  return data;
}

module.exports = { readBuildSettings, settingNames: Object.keys(settings.shape) };
