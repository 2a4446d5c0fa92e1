export const ownFoods = {};
