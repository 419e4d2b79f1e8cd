const PAYMENT_WORD_PATTERN = /(^|[^\p{L}])(pay|cash|transfer)($|[^\p{L}])/iu;
const DIGIT_PATTERN = /\p{Nd}/u;

/** Whether a chat message triggers the no-money reminder. */
export function containsPaymentPhrase(body: string): boolean {
  return PAYMENT_WORD_PATTERN.test(body) && DIGIT_PATTERN.test(body);
}
