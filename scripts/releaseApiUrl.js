/** Throws unless apiUrl is an https URL. CommonJS, because Metro loads it. */
function assertReleaseApiUrl(apiUrl) {
  if (!URL.canParse(apiUrl) || !apiUrl.startsWith('https://')) {
    throw new Error(
      `a release build requires an https API_URL in .env or the environment; received "${apiUrl ?? ''}"`,
    );
  }
}

module.exports = {assertReleaseApiUrl};
