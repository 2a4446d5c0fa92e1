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
