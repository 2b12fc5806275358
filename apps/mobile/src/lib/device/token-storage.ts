import type { Tokens } from '@mohur/contract';
import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens | null): Promise<void>;
}

const key = 'mohur.tokens';

export const secureTokenStorage: TokenStorage = {
  read: async () => JSON.parse((await SecureStore.getItemAsync(key)) ?? 'null'),
  write: (tokens) =>
    tokens ? SecureStore.setItemAsync(key, JSON.stringify(tokens)) : SecureStore.deleteItemAsync(key),
};
