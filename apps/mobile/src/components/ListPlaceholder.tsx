import type { ReactNode } from 'react';
import { isNotFoundError } from '../api/apiError';
import type { PagedQuery } from '../services/usePagedQuery';
import { NotAvailableState } from './NotAvailableState';
import { RetryState } from './RetryState';

interface ListPlaceholderProps {
  query: Pick<PagedQuery<unknown>, 'items' | 'error' | 'refresh'>;
  skeleton: ReactNode;
  emptyState: ReactNode;
}

/** The loading, empty or error state of a paged list without items. */
export function ListPlaceholder({ query, skeleton, emptyState }: ListPlaceholderProps) {
  if (query.items) return emptyState;
  if (isNotFoundError(query.error)) return <NotAvailableState subject="page" />;
  return query.error ? <RetryState error={query.error} onRetry={query.refresh} /> : skeleton;
}
