import { createContext, use, useEffect, useState, type ReactElement } from "react";
import { Modal, Platform, type ModalProps } from "react-native";

/** Ample for iOS to take down a modal that has no animation. React Native does not report that for an unmounted one. */
const CLOSING_MS = 100;

const IsHostShownContext = createContext(true);

/** A modal that reaches under the system's bars, and does not force an iPhone upright. */
export function WindowModal({ children, ...props }: Omit<ModalProps, "visible" | "onShow">): ReactElement {
  // iOS shows nothing, for good, if asked while another modal is closing or the one around this is opening.
  const [mayShow, setMayShow] = useState(Platform.OS !== "ios");
  const [isShown, setShown] = useState(false);
  const isHostShown = use(IsHostShownContext);
  useEffect(() => {
    if (mayShow || !isHostShown) return;
    const timer = setTimeout(() => setMayShow(true), CLOSING_MS);
    return () => clearTimeout(timer);
  }, [mayShow, isHostShown]);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      visible={mayShow}
      onShow={() => setShown(true)}
      {...props}
    >
      <IsHostShownContext value={isShown}>{children}</IsHostShownContext>
    </Modal>
  );
}
