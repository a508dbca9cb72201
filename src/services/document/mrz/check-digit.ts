const WEIGHTS = [7, 3, 1];

export function computeCheckDigit(digits: string): number {
  const weightedSum = [...digits].reduce(
    (sum, digit, index) =>
      sum + Number(digit) * (WEIGHTS[index % WEIGHTS.length] ?? 0),
    0,
  );
  return weightedSum % 10;
}

/** `field` is decimal digits, of which the last is the check digit. */
export function hasValidCheckDigit(field: string): boolean {
  return computeCheckDigit(field.slice(0, -1)) === Number(field.slice(-1));
}
