import type { IconName } from '../../../components/Icon';
import type { ReplayStatus } from '../../../domain/records/study';
import type { Tone } from '../../../styles/theme';

export const STATUS_LOOKS: Record<ReplayStatus, { icon: IconName; tone: Tone }> = {
  queued: { icon: 'film-outline', tone: 'purple' },
  watching: { icon: 'play', tone: 'orange' },
  done: { icon: 'checkmark', tone: 'good' },
};
