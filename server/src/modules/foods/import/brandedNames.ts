function isUppercase(text: string): boolean {
  return text === text.toUpperCase();
}

/** Removes the flavor that a label repeats, as in "MARINARA SAUCE, MARINARA", and the capitals. */
export function formatProductName(description: string): string {
  const name = description
    .split(', ')
    .reduce((kept, segment) => (kept.includes(segment) ? kept : `${kept}, ${segment}`));
  return isUppercase(name) ? name.charAt(0) + name.slice(1).toLowerCase() : name;
}

export function formatBrandName(brand: string): string {
  if (!isUppercase(brand)) return brand;
  return brand.toLowerCase().replace(/(?<![\p{L}'’])\p{L}/gu, (letter) => letter.toUpperCase());
}
