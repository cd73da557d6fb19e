import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { fetchMilesFromHome } from '../store/actions/routeEstimates';
import { useAppDispatch } from './useStore';

const DEBOUNCE_DELAY_MS = 600;

/** Returns the one-way miles to an address that is being typed, or null while they are unknown. */
export function useMilesFromHome(address: string): number | null {
  const dispatch = useAppDispatch();
  const [debouncedAddress, setDebouncedAddress] = useState(address);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedAddress(address), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [address]);
  const { data: miles = null } = useQuery({
    queryKey: ['milesFromHome', debouncedAddress],
    queryFn: () => dispatch(fetchMilesFromHome(debouncedAddress)),
    enabled: debouncedAddress.trim() !== '',
  });
  return address === debouncedAddress ? miles : null;
}
