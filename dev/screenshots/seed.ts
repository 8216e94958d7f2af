/** The accounts and tenders of `server/dev/seed/accounts/`. */
import type { MatchSummary } from '../../src/domain/api.generated';

export const FREE_EMAIL = 'drobex@example.com';
export const STANDARD_EMAIL = 'klarowni@example.com';
export const PASSWORD = 'namiar-dev';

/** Selects one of an account's matches. */
export interface TenderSelector {
  email: string;
  predicate(match: MatchSummary): boolean;
}

// The ids of seeded tenders are random.
function selectByTitle(title: string): TenderSelector & { title: string } {
  return { email: FREE_EMAIL, title, predicate: (match) => match.title === title };
}

export const TENDERS = {
  withMovedDeadline: selectByTitle('Przebudowa drogi gminnej w Zalesiu wraz z budową chodnika'),
  withLots: selectByTitle('Remonty cząstkowe dróg powiatowych masą na gorąco w trzech obwodach'),
  /** It has no value, note, checklist, explanation or statistics. */
  minimal: selectByTitle('Budowa parkingu przy ośrodku zdrowia'),
  dismissed: selectByTitle('Remont drogi powiatowej wraz z przebudową mostu na Czarnej Strudze'),
  closed: selectByTitle('Chodnik przy ul. Szkolnej'),
  cancelled: selectByTitle('Remont drogi dojazdowej do strefy przemysłowej'),
  awarded: selectByTitle('Przebudowa ul. Polnej'),
};
