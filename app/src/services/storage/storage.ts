/** Text kept on the device. Calls take effect in the order in which they were made. */
export interface Storage {
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}
