import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { searchPriceItems, type PriceItem } from '../../database/price-item-repository';
import { usePagedStorageQuery } from '../../database/storage-queries';

interface PriceSearch {
  searchText: string;
  setSearchText: (text: string) => void;
  items: UseInfiniteQueryResult<PriceItem[]>;
}

export function usePriceSearch(): PriceSearch {
  const [searchText, setSearchText] = useState('');
  const [query, setQuery] = useState('');
  const items = usePagedStorageQuery(['priceItems'], ['priceSearch', query], (storage, range) =>
    searchPriceItems(storage, query, range),
  );
  // SQLite cannot cancel a running search, so the next one starts afterwards, with the latest text.
  if (query !== searchText.trim() && !items.isFetching) setQuery(searchText.trim());
  return { searchText, setSearchText, items };
}
