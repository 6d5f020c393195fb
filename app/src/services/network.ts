import NetInfo from "@react-native-community/netinfo";

export interface Network {
  /** Tells when the device joins or leaves a network. Whether our server answers is for the app to find out. */
  onChange(listener: () => void): () => void;
}

export const deviceNetwork: Network = {
  onChange(listener) {
    // NetInfo would otherwise poll a server of Google's.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    let last: string | undefined;
    return NetInfo.addEventListener(({ type, isConnected }) => {
      const state = `${type} ${isConnected}`;
      if (state !== last) listener();
      last = state;
    });
  },
};
