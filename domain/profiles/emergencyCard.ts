export type EmergencyContact = { name: string; phone: string };

export const EMERGENCY_CARD_LIMITS = {
  conditionDetailsLength: 500,
  sickDayPlanLength: 4000,
  contactCount: 10,
  contactNameLength: 80,
  phoneLength: 40,
} as const;

export type EmergencyCard = {
  conditionDetails: string;
  sickDayPlan: string;
  contacts: EmergencyContact[];
};

const NUMBER_PATTERN = /\+?[\s(]*\d[\d\s()./-]*\d/g;
const OPENING_HOURS_PATTERN = /\b24(?:\/7|h)\b/i;
/** The lookahead rejects a second phone number. */
const EXTENSION_PATTERN = /\d[\s(,]*(?:ext(?:ension)?\.?|x|#|,)\s*(\d+)\b(?![\s.-]*\d)/i;

/**
 * Converts a phone number as people write it to what a dialer accepts, with a pause before an
 * extension. Returns null when the text holds no number.
 */
export function toDialString(phone: string): string | null {
  // In "+44 (0)20 …" the 0 is dialed only without the country code.
  const text = phone.replace(/(\+[\d\s]+)\(0\)/, '$1').replace(OPENING_HOURS_PATTERN, ';');
  // A note beside the number can hold digits too, as in "Ward 12: 555 010 0199".
  const [number] = (text.match(NUMBER_PATTERN) ?? [])
    .map((match) => match.replace(/[^\d+]/g, ''))
    .sort((first, second) => second.length - first.length);
  if (!number) return null;
  const extension = EXTENSION_PATTERN.exec(text)?.[1];
  return extension ? `${number},${extension}` : number;
}
