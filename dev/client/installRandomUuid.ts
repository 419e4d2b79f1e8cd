/** Browsers withhold `crypto.randomUUID` from plain HTTP pages, which `--lan` serves to phones. */
export function installRandomUuid(): void {
  if (globalThis.isSecureContext !== false) return;
  const getRandomDigit = (): string => Math.floor(Math.random() * 16).toString(16);
  Object.assign(crypto, {
    randomUUID: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, getRandomDigit),
  });
}
