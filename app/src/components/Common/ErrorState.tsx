import { ConnectionError } from '@fairsies/contract';

import { getErrorMessage } from '../../utils/getErrorMessage';
import EmptyState from './EmptyState';
import OfflineState from './OfflineState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export default function ErrorState({ error, onRetry }: ErrorStateProps) {
  if (error instanceof ConnectionError) return <OfflineState onRetry={onRetry} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn't load this"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
