import type { Alert } from '@/domain/alerts';
import { capitalize } from '@/domain/text';

export interface AlertSection {
  heading: string | null;
  text: string;
}

// NWS marks a section as "* WHAT...text" or "HAZARD...text".
const HEADING_PATTERN = /^(?:\* )?([A-Z][A-Z /]{2,40})\.\.\.(?=\s*\S)/;

function parseSection(paragraph: string): AlertSection {
  const match = HEADING_PATTERN.exec(paragraph);
  if (!match?.[1]) return { heading: null, text: paragraph.replace(/^\* /, '') };
  return { heading: capitalize(match[1].toLowerCase()), text: paragraph.slice(match[0].length).trim() };
}

export function listAlertSections({ description, instruction, areaDesc }: Alert): AlertSection[] {
  return [
    ...(description?.split('\n\n').map(parseSection) ?? [
      { heading: null, text: 'The weather service gave no description.' },
    ]),
    ...(instruction ? [{ heading: 'What to do', text: instruction }] : []),
    ...(areaDesc ? [{ heading: 'Area', text: areaDesc }] : []),
  ];
}
