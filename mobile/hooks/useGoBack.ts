import { type Href, usePathname, useRouter } from 'expo-router';

/** A page opened from a link has nothing behind it, so it goes to its section's first page. */
export function useGoBack(): () => void {
  const router = useRouter();
  const start = (usePathname().startsWith('/staff/') ? '/staff' : '/') as Href;
  return () => (router.canGoBack() ? router.back() : router.replace(start));
}
