import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinSpokenParts } from '../../i18n/formatValues';

interface ImportResultCardProps {
  isFailure?: boolean;
  title: string;
  message?: string;
  children: ReactNode;
}

/** Shows and announces the outcome of an import. */
export function ImportResultCard({
  isFailure = false,
  title,
  message,
  children,
}: ImportResultCardProps): ReactNode {
  useAnnouncement(joinSpokenParts([title, message]));
  return (
    <Card>
      <EmptyState
        isWarning={isFailure}
        icon={isFailure ? 'file-circle-exclamation' : 'check'}
        title={title}
        message={message}
      />
      {children}
    </Card>
  );
}
