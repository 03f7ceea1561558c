import type { EpisodeTag } from '~/domain/annotations';
import type { IconName } from '~/theme/icons';

export const TAG_ICONS: Record<EpisodeTag, IconName> = {
  shower: 'water-outline',
  meal: 'restaurant-outline',
  stairs: 'footsteps-outline',
  standing: 'body-outline',
  talking: 'chatbubble-outline',
  stress: 'thunderstorm-outline',
  other: 'ellipsis-horizontal-outline',
};
