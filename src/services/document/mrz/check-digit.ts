const WEIGHTS = [7, 3, 1];

/** `field` is decimal digits, of which the last is the check digit. */
export function hasValidCheckDigit(field: string): boolean {
  const weightedSum = [...field.slice(0, -1)].reduce(
    (sum, digit, index) =>
      sum + Number(digit) * (WEIGHTS[index % WEIGHTS.length] ?? 0),
    0,
  );
  return weightedSum % 10 === Number(field.slice(-1));
}
