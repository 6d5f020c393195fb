import type { KeyTables } from "../encryption/keyring";
import type { AllowanceTables } from "./allowances";
import type { SessionTables } from "./sessions";
import type { SignInCodeTables } from "./sign-in-codes";
import type { UserTables } from "./user-repository";

export type AccountTables = KeyTables & UserTables & SessionTables & SignInCodeTables & AllowanceTables;
