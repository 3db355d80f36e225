import type { ReactNode } from 'react';
import type { TileIcon } from '@/theme/icons';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';

interface CardHeaderProps {
  icon: TileIcon;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** For the summary card at the top of a screen, as opposed to a card in a list. */
  isProminent?: boolean;
}

export function CardHeader({
  icon,
  title,
  subtitle,
  trailing,
  isProminent,
}: CardHeaderProps): ReactNode {
  return (
    <Row>
      <IconTile icon={icon} size={isProminent ? 52 : 44} />
      <Column gap="none" isFlexible>
        <AppText variant={isProminent ? 'title' : 'strong'} numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" numberOfLines={isProminent ? undefined : 3}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}
