export function maskedUic(last4: string): string {
  return `•••• ${last4}`;
}
