import { useMemo } from 'react';

import { acceptInput, type InputResult, rejectInput } from '@/domain/inputResult';
import type { Place } from '@/domain/location';
import { parseZipInput } from '@/domain/zipInput';

import { useServices } from './useAppStore';

interface ZipLookup {
  result: InputResult<Place>;
  /** More digits could still make the text valid, so its error waits for a submit. */
  isUnfinished: boolean;
}

export function useZipLookup(text: string): ZipLookup {
  const { zipResolver } = useServices();
  return useMemo(() => {
    const zip = parseZipInput(text);
    if (!zip.isValid) return { result: zip, isUnfinished: /^\s*(\d{0,4}|\d{5}[ -]?\d{0,3})\s*$/.test(text) };
    const place = zipResolver.findByZip(zip.value);
    return { result: place ? acceptInput(place) : rejectInput('ZIP not found'), isUnfinished: false };
  }, [text, zipResolver]);
}
