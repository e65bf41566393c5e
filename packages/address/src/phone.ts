import { normalise } from './text/normalise';
import { claimNumbers } from './tokens/numbers';
import { Scanner } from './tokens/scanner';
import { ofKind } from './tokens/token';

/** The one mobile number in a typed text such as "+86 138-0000-1234 转 8527", or null. */
export function cleanPhone(typed: string): { phone: string; extension: string } | null {
  const scanner = new Scanner(normalise(typed).folded);
  claimNumbers(scanner);
  const [mobile, ...others] = ofKind(scanner.tokens, 'phone');
  if (!mobile || others.length > 0 || /\d/.test(scanner.rest)) return null;
  const [loose] = ofKind(scanner.tokens, 'extension');
  return { phone: mobile.phone, extension: mobile.extension || (loose?.extension ?? '') };
}
