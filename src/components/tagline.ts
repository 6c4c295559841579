export const TAGLINE = 'Paddling weather, rated by your limits.';
