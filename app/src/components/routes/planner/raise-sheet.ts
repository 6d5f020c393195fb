import { createContext } from "react";

/** Lets a part that unfolds take the sheet to its full height, and back. Outside a sheet it does nothing. */
export const RaiseSheetContext = createContext<(isRaised: boolean) => void>(() => {});
