import { useMemo, useState } from 'react';

import { formatCoordinates, parseCoordinatesInput } from '@/domain/coordinates/coordinatesInput';
import type { Coordinates } from '@/domain/geo';
import { acceptInput, getInputError, type InputResult, rejectInput } from '@/domain/inputResult';
import { formatPlaceName, type Place } from '@/domain/location';
import { useActions, useServices } from '@/hooks/useAppStore';
import { useZipLookup } from '@/hooks/useZipLookup';

export type LocationMethod = 'zip' | 'position' | 'coordinates';

type FixState = Coordinates | 'locating' | 'denied' | 'unavailable';

export interface LocationInput {
  method: LocationMethod;
  /** The text of the chosen method's field. */
  text: string;
  hasText: boolean;
  fix: FixState;
  /** A ZIP gives a whole place; a bare point still needs its name and time zone. */
  result: InputResult<Place | Coordinates>;
  /** An error that more typing cannot fix, so it need not wait for a submit. */
  typingError: string | null;
  previewText: string | null;
  /** The name that the launch takes when it is given none. */
  placeName: string | null;
  changeMethod: (method: LocationMethod) => void;
  setText: (text: string) => void;
}

/** Where the new launch is. Each method keeps its text while another is tried. */
export function useLocationInput(): LocationInput {
  const { takeFix } = useActions();
  const { zipResolver } = useServices();
  const [method, setMethod] = useState<LocationMethod>('zip');
  const [texts, setTexts] = useState({ zip: '', position: '', coordinates: '' });
  const [fix, setFix] = useState<FixState>('locating');
  const zipLookup = useZipLookup(texts.zip);

  const result = useMemo((): LocationInput['result'] => {
    if (method === 'zip') return zipLookup.result;
    if (method === 'coordinates') return parseCoordinatesInput(texts.coordinates);
    return typeof fix === 'string' ? rejectInput('Your position is not known yet.') : acceptInput(fix);
  }, [method, zipLookup.result, texts.coordinates, fix]);

  const placeName = useMemo(() => {
    if (!result.isValid) return null;
    const place = 'city' in result.value ? result.value : zipResolver.findNearestZip(result.value)?.place;
    return place ? formatPlaceName(place) : null;
  }, [result, zipResolver]);

  const changeMethod = (newMethod: LocationMethod): void => {
    setMethod(newMethod);
    if (newMethod !== 'position') return;
    setFix('locating');
    void takeFix(true).then(setFix);
  };

  const pointText = result.isValid
    ? formatCoordinates(result.value) + (placeName ? `\nNear ${placeName}` : '')
    : null;
  return {
    method,
    text: texts[method],
    hasText: Object.values(texts).some((text) => text.trim() !== ''),
    fix,
    result,
    typingError: method === 'zip' && !zipLookup.isUnfinished ? getInputError(result) : null,
    previewText: method === 'zip' ? placeName : pointText,
    placeName,
    changeMethod,
    setText: (text) => setTexts({ ...texts, [method]: text }),
  };
}
