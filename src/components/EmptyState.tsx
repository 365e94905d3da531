import type { ReactNode } from 'react';
import type { ColorName } from '../theme/palettes';
import { useIsNarrowLayout } from '../theme/useScaledWidth';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { IllustratedMessage, type MessageProps } from './IllustratedMessage';
import { Picture, type PictureName } from './pictures/Picture';

type EmptyStateProps = MessageProps & ({ picture: PictureName } | { icon: IconName; color?: ColorName });

/**
 * Replaces a screen's content. Pass `picture` to show what will appear once there is data, and `icon` for
 * an error, a result or a search without matches.
 */
export function EmptyState(props: EmptyStateProps): ReactNode {
  const badgeSize = useIsNarrowLayout() ? 72 : 96;
  const illustration =
    'picture' in props ? (
      <Picture name={props.picture} />
    ) : (
      <IconBadge icon={props.icon} color={props.color ?? 'accentText'} size={badgeSize} />
    );
  return <IllustratedMessage {...props} illustration={illustration} />;
}
