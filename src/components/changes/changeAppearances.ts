import type { ChangeKind } from '../../domain/api.generated';
import type { Tone } from '../Banner';
import type { IconName } from '../Icon';

export const CHANGE_APPEARANCES: Record<ChangeKind, { icon: IconName; tone: Tone }> = {
  deadline_moved: { icon: 'refresh-cw', tone: 'highlight' },
  corrected: { icon: 'edit', tone: 'highlight' },
  cancelled: { icon: 'slash', tone: 'error' },
  result_published: { icon: 'award', tone: 'success' },
};
