import { printAsync } from 'expo-print';
import { failedWith } from './nativeError';

export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports closing the print window as a failure.
    if (!failedWith(error, 'ERR_PRINT_INCOMPLETE')) throw error;
  }
}
