/** Returns `value` without trailing slashes. Throws unless it is an HTTPS URL. */
export function parseApiUrl(value: string | undefined): string {
  const apiUrl = (value ?? '').trim().replace(/\/+$/, '');
  if (!/^https:\/\/[^\s/?#][^\s?#]*$/i.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is "${value ?? ''}"`);
  }
  return apiUrl;
}
