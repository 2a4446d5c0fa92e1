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

const EXTENSION_PATTERN = /(?:ext(?:ension)?\.?|x|#|,)\s*(\d+)/i;

/**
 * Converts a phone number as people write it to what a dialer accepts, with a pause before an
 * extension. Returns null when the text holds no number.
 */
export function toDialString(phone: string): string | null {
  // In "+44 (0)20 …" the 0 is dialed only without the country code.
  const text = phone.trim().replace(/^(\+[\d\s]+)\(0\)/, '$1');
  const number = /\+?[\s(]*\d[\d\s()./-]*\d/.exec(text)?.[0].replace(/[^\d+]/g, '');
  if (!number) return null;
  const extension = EXTENSION_PATTERN.exec(text)?.[1];
  return extension ? `${number},${extension}` : number;
}
