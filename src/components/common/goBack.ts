import { router } from 'expo-router';
import { showToast } from './showToast';

/** A deep link can open a screen with nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goBackWithToast(message: string): void {
  goBack();
  showToast(message);
}
