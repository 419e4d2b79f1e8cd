import { getErrorMessage } from '../../utils/getErrorMessage';
import Banner from './Banner';

interface ErrorBannerProps {
  /** Nothing is rendered while it is null or undefined. */
  error: unknown;
  onRetry?: () => void;
  className?: string;
}

export default function ErrorBanner({ error, onRetry, className }: ErrorBannerProps) {
  if (error == null) return null;
  return (
    <Banner
      tone="error"
      message={getErrorMessage(error)}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
      className={className}
    />
  );
}
