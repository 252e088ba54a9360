import { printAsync } from 'expo-print';

export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports closing the print window as a failure.
    const wasClosed = error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
    if (!wasClosed) throw error;
  }
}
