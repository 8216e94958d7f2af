import { colors } from './colors';

/** Returns the logo: an open ring, a centre dot, and a dot of `dotColor` in the ring's gap. */
export function createLogoSvg(dotColor: string = colors.accent): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <path d="M 50 13 A 37 37 0 1 0 87 50" fill="none" stroke="${colors.textPrimary}" stroke-width="11" stroke-linecap="round"/>
    <circle cx="50" cy="50" r="10" fill="${colors.textPrimary}"/>
    <circle cx="76.2" cy="23.8" r="11.5" fill="${dotColor}"/>
  </svg>`;
}
