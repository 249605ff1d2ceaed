/** The code in an invitation or password reset email. Empty if `mailText` has none, or none of the given `kind`. */
export function findMailCode(mailText: string, kind?: 'Invitation' | 'Reset'): string {
  return new RegExp(`${kind ?? ''} code: (\\S+)`).exec(mailText)?.[1] ?? '';
}
