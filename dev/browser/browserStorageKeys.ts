export const BROWSER_CREDENTIALS_KEY = "twosay-dev.credentials";
/** End-to-end tests set this to their own server's address. */
export const BROWSER_API_URL_KEY = "twosay-dev.apiUrl";
