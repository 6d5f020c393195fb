// Expo compiles only this file; its guide names tsx for the TypeScript that it imports.
import "tsx/cjs";

export { default } from "../../app/app.config";
