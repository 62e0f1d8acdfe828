import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** The phone's key-value store. Only `preferences` and the encrypted vault write to it. */
export const storage = createAsyncStorage('rafiq');
