import { useRouter } from 'expo-router';

/** A screen opened by a link has nothing behind it, so it goes to Home. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
