import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { fetchOneWayMiles } from '../store/actions/trips';
import { selectProfile } from '../store/selectors/profile';
import { useAppDispatch, useAppSelector } from './useStore';

const DEBOUNCE_DELAY_MS = 600;

/** Returns the one-way miles to an address that is being typed, or null while they are unknown. */
export function useMilesFromHome(address: string): number | null {
  const dispatch = useAppDispatch();
  const homeAddress = useAppSelector(state => selectProfile(state).homeAddress);
  const [debouncedAddress, setDebouncedAddress] = useState(address);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedAddress(address), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [address]);
  const { data: miles = null } = useQuery({
    queryKey: ['milesFromHome', homeAddress, debouncedAddress],
    queryFn: () => dispatch(fetchOneWayMiles(homeAddress, debouncedAddress)),
    enabled: debouncedAddress.trim() !== '',
  });
  return address === debouncedAddress ? miles : null;
}
