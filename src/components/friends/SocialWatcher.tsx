import { useSocialNews } from '@/hooks/friends/useSocialNews';

/** Sits behind every screen of a signed-in driver. */
export function SocialWatcher() {
  useSocialNews();
  return null;
}
