export { default as account } from "./account.json";
export { default as common } from "./common.json";
export { default as legend } from "./legend.json";
export { default as places } from "./places.json";
export { default as planner } from "./planner.json";
export { default as profile } from "./profile.json";
export { default as routes } from "./routes.json";
