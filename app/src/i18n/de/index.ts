export { default as common } from "./common.json";
export { default as profile } from "./profile.json";
