import { networkInterfaces } from "node:os";
import { OperatorError } from "@gratweg/backend/command";
import getPort from "get-port";

/** Takes ports by the names of their settings. */
export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [setting, port] of Object.entries(ports)) {
    if ((await getPort({ port })) !== port) {
      throw new OperatorError(`Port ${port} is in use: stop what listens there, or set another ${setting}.`);
    }
  }
}

/** This computer's address as a phone on the same network sees it. Expo reads the same setting. */
export function networkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal);
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || found?.address;
  if (!address) throw new OperatorError("This computer is on no network: join the phone's, or leave out --lan.");
  return address;
}
