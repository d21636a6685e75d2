import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { crashReports } from '@/services/crashReports/crashReports';

/** Keeps the screen on and at full brightness while mounted, for barcode scanners. */
export function useScannerDisplay(): void {
  useKeepAwake();
  useEffect(() => {
    const previousBrightness = maximizeBrightness();
    previousBrightness.catch(crashReports.record);
    return () => void previousBrightness.then(restoreBrightness).catch(crashReports.record);
  }, []);
}

async function maximizeBrightness(): Promise<number> {
  const previousBrightness = await getBrightnessAsync();
  await setBrightnessAsync(1);
  return previousBrightness;
}

/** On Android, setting a value would keep overriding the system's adaptive brightness. */
function restoreBrightness(brightness: number): Promise<void> {
  return Platform.OS === 'android'
    ? restoreSystemBrightnessAsync()
    : setBrightnessAsync(brightness);
}
