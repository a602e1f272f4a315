import { router } from 'expo-router';

type TabPathname = '/' | '/agenda' | '/pets' | '/reminders';

/** From a screen above the tabs, `navigate` would push a second copy of them. */
export function openTab(pathname: TabPathname, params: Record<string, string> = {}): void {
  if (router.canDismiss()) router.dismissTo({ pathname, params });
  else router.navigate({ pathname, params });
}
