import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** The id of the record that a form will create. It stays the same, so saving twice makes one record. */
export function useNewId(): string {
  return useState(() => randomUUID())[0];
}
