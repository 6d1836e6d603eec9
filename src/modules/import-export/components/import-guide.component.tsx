import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type IconName,
  ListGroup,
  RowLayout,
} from '../../../shared/components';

const TOPICS = [
  { topic: 'format', icon: 'document-text-outline' },
  { topic: 'columns', icon: 'grid-outline' },
  { topic: 'privacy', icon: 'lock-closed-outline' },
] as const satisfies { topic: string; icon: IconName }[];

export function ImportGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {TOPICS.map(({ topic, icon }) => (
        <RowLayout
          key={topic}
          icon={icon}
          label={t(`importExport.guide.${topic}.label`)}
          description={t(`importExport.guide.${topic}.description`)}
        />
      ))}
    </ListGroup>
  );
}
