import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { signInRequestAtom } from "@/atoms/account/session-atom";

/** Opens the sign-in screen whenever it is asked for. The screens beneath it stay as they are. */
export function useSignInRequests(): void {
  const navigation = useNavigation();
  const request = useAtomValue(signInRequestAtom);

  useEffect(() => {
    if (!request) return;
    // A request can be waiting at start-up, and the navigator around this is ready only after its children.
    const timer = setTimeout(() => navigation.navigate("SignIn"));
    return () => clearTimeout(timer);
  }, [navigation, request]);
}
