import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import { useState } from 'react';
import { getErrorMessage } from '../api/apiError';
import { EmptyState } from '../ui/EmptyState';

interface RetryStateProps {
  error: unknown;
  /** The button shows progress until a returned promise settles. */
  onRetry: () => unknown;
  title?: string;
}

/** Shown when a request has failed and nothing is cached. */
export function RetryState({ error, onRetry, title = 'Couldn’t load this' }: RetryStateProps) {
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryRequest(): Promise<void> {
    setIsRetrying(true);
    try {
      await onRetry();
    } finally {
      setIsRetrying(false);
    }
  }

  return (
    <EmptyState
      icon={TrafficCone}
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', icon: RotateCw, isBusy: isRetrying, onPress: retryRequest }}
    />
  );
}
