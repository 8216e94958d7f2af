import type { LotDetail } from './api.generated';

/** Returns whether the lots differ in `field`. The tender's own value is that of its first lot. */
export function variesByLot(lots: LotDetail[], field: 'criteria' | 'duration'): boolean {
  return new Set(lots.map((lot) => JSON.stringify(lot[field]))).size > 1;
}
