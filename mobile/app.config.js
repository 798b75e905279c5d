const HTTPS_ORIGIN_PATTERN = /^https:\/\/[^/\s]+$/;

/** Returns `value` without a trailing slash, or throws if the setting `name` is not an HTTPS origin. */
function readHttpsOrigin(name, value) {
  const origin = value?.replace(/\/$/, '');
  if (!origin || !HTTPS_ORIGIN_PATTERN.test(origin)) {
    throw new Error(
      `${name} must be an HTTPS origin such as https://karwan.example.com; received ${value}.`,
    );
  }
  return origin;
}

/**
 * Adds the deployment's addresses to app.json. KARWAN_API_URL is the server's origin.
 * KARWAN_INVITE_URL is the origin of invite links, when it differs from the server's.
 */
module.exports = function createAppConfig({ config }) {
  const apiUrl = readHttpsOrigin('KARWAN_API_URL', process.env.KARWAN_API_URL);
  const inviteUrl = readHttpsOrigin('KARWAN_INVITE_URL', process.env.KARWAN_INVITE_URL ?? apiUrl);
  const inviteHost = new URL(inviteUrl).hostname;

  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${inviteHost}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: inviteHost, pathPrefix: '/join/' }],
        },
      ],
    },
    extra: { ...config.extra, apiUrl },
  };
};
