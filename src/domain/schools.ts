import type {School} from './models';

const MINOR_WORD = /^(the|of|at|and|in|for)$/i;

export function getInitials(schoolName: string): string {
  return schoolName
    .split(/[^\p{L}\p{N}'’]+/u)
    .filter(word => word !== '' && !MINOR_WORD.test(word))
    .slice(0, 2)
    .map(word => word.charAt(0).toUpperCase())
    .join('');
}

export function getTeamName({name, mascot}: School): string {
  return mascot ? `${name} ${mascot}` : name;
}
