import type { ReactElement } from "react";
import { Modal, type ModalProps } from "react-native";

/** A modal that reaches under the system's bars, and does not force an iPhone upright. */
export function WindowModal(props: ModalProps): ReactElement {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      {...props}
    />
  );
}
