import { openSettings, sendIntent } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { SystemSettings } from '@/dependencies/systemSettings';

const ANDROID_12_API_LEVEL = 31;

export function createDeviceSystemSettings(): SystemSettings {
  const hasExactAlarmSettings =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
  return {
    getRegionCode: () => getLocales()[0].regionCode,
    openAppSettings: openSettings,
    openExactAlarmSettings: hasExactAlarmSettings
      ? () => sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
  };
}
