/**
 * Returns the origin of `text`. Both platforms block plain HTTP in a release, and the viewer's
 * paths are absolute, so the address must be an https origin with no path.
 *
 * @param {string | undefined} text
 * @returns {string}
 */
function parseApiBaseUrl(text = '') {
  const url = URL.parse(text);
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
    throw new Error(
      `A store build needs API_BASE_URL, the https address of the server with no path, such as ` +
        `https://plays.example.com. Set it in .env. Received "${text}".`,
    );
  }
  return url.origin;
}

module.exports = { parseApiBaseUrl };
