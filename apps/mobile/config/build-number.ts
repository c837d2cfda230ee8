/** Google Play's limit. */
const LARGEST = 2_100_000_000;

/** 1.2.3 is 1020300. A store takes each number once, so the last two digits are left for `chosen` to count uploads. */
export function buildNumber(version: string, chosen?: string): number {
  if (!chosen) return version.split('.').reduce((number, part) => (number + parseInt(part, 10)) * 100, 0);
  if (!/^[1-9]\d*$/.test(chosen) || Number(chosen) > LARGEST)
    throw new Error(`BUILD_NUMBER must be a whole number from 1 to ${LARGEST}, such as ${buildNumber(version) + 1}`);
  return Number(chosen);
}
