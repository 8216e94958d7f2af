import type { CpvEntry } from './api.generated';
import { CPV_CODE_MAX_COUNT } from './inputLimits.generated';

export function includesCpvCode(entries: CpvEntry[], code: string): boolean {
  return entries.some((entry) => entry.code === code);
}

export function mergeCpvEntries(entries: CpvEntry[], additions: CpvEntry[]): CpvEntry[] {
  return [...entries, ...additions.filter(({ code }) => !includesCpvCode(entries, code))];
}

/** Appends as many of `additions` as a profile can hold. */
export function addCpvEntries(entries: CpvEntry[], additions: CpvEntry[]): CpvEntry[] {
  return mergeCpvEntries(entries, additions).slice(0, CPV_CODE_MAX_COUNT);
}

export function toggleCpvEntry(entries: CpvEntry[], entry: CpvEntry): CpvEntry[] {
  return includesCpvCode(entries, entry.code)
    ? entries.filter(({ code }) => code !== entry.code)
    : addCpvEntries(entries, [entry]);
}
