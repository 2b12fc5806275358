import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Null when nothing is stored, or what is stored is damaged or from another version. */
export async function readStored<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
  try {
    return schema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? ''));
  } catch {
    return null;
  }
}

export const writeStored = (key: string, value: unknown) => AsyncStorage.setItem(key, JSON.stringify(value));

export const removeStored = (key: string) => AsyncStorage.removeItem(key);
