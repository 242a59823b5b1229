/** Returns the first word of `fullName` that is not an abbreviation, such as the title "Dr.". */
export function getFirstName(fullName: string | null | undefined): string {
  const words = fullName?.split(' ') ?? [];
  return words.find((word) => !word.endsWith('.')) ?? words.join(' ');
}
