export const medications = {};
