import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Storage } from "./storage";

export function createDeviceStorage(): Storage {
  return {
    read: (key) => AsyncStorage.getItem(key),
    write: (key, text) => AsyncStorage.setItem(key, text),
    remove: (key) => AsyncStorage.removeItem(key),
    keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  };
}
