import { isRefusal } from '../../services/apiErrors';
import { getErrorMessage } from '../../utils/getErrorMessage';
import Banner from './Banner';

interface ErrorBannerProps {
  /** Nothing is rendered while it is null or undefined. */
  error: unknown;
  /** Offered unless the server refused the request. */
  onRetry?: () => void;
  className?: string;
}

export default function ErrorBanner({ error, onRetry, className }: ErrorBannerProps) {
  if (error == null) return null;
  const action = onRetry && !isRefusal(error) ? { label: 'Retry', onPress: onRetry } : undefined;
  return (
    <Banner tone="error" message={getErrorMessage(error)} action={action} className={className} />
  );
}
