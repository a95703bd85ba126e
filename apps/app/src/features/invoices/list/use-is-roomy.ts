import { usePathname } from 'expo-router';
import { useWidth } from '@/ui/theme';

/** Whether a list has the width for a table: a very wide screen, with no invoice open beside it. */
export function useIsRoomy(listHref: string): boolean {
  const isDetailOpen = usePathname().startsWith(`${listHref}/`);
  return useWidth().isVeryWide && !isDetailOpen;
}
