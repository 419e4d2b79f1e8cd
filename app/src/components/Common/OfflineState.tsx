import EmptyState from './EmptyState';

export default function OfflineState({ onRetry }: { onRetry: () => void }) {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Can't connect"
      message="Check your connection and try again."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
