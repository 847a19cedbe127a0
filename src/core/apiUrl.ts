/** Returns the API's base URL without a trailing slash. Throws unless its scheme is allowed. */
export function parseApiUrl(value: string | undefined, options: { allowsHttp: boolean }): string {
  const allowedPattern = options.allowsHttp ? /^https?:\/\/\S+$/i : /^https:\/\/\S+$/i;
  const url = value?.trim().replace(/\/+$/, '') ?? '';
  if (!allowedPattern.test(url)) {
    throw new Error(`EXPO_PUBLIC_API_URL="${url}" must be an https:// URL`);
  }
  return url;
}
